package seed

import (
	"time"

	"galbe.fr/server/internal/submission"
)

// historyCaseCounts are the completed cases of each 30 days before the sample cases, oldest first.
var historyCaseCounts = []int{1, 2, 2, 4, 3, 2, 4, 5, 4, 6, 5}

// generateHistory returns the closed cases that fill the dashboard. None is the main driver's.
func generateHistory() []sampleCase {
	const period, latestAge, declineInterval = 30 * day, 9 * day, 3
	damages := []sampleDamage{doorDent, bumperCrack, bumperScratch, doorDent, brokenWindow}
	var history []sampleCase
	addCase := func(age time.Duration, steps ...step) {
		index := len(history)
		history = append(history, newCase(otherDrivers[index%len(otherDrivers)], age, []sampleDamage{damages[index%len(damages)]}, steps...))
	}
	for periodIndex, caseCount := range historyCaseCounts {
		periodAge := latestAge + time.Duration(len(historyCaseCounts)-periodIndex)*period
		if periodIndex%declineInterval == 0 {
			addCase(periodAge, decline(submission.Decline{Reason: "no_capacity"}))
		}
		for index := range caseCount {
			addCase(periodAge-period*time.Duration(index)/time.Duration(caseCount), accept, bookIn(2*day), receive, finish)
		}
	}
	return history
}
