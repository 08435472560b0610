package mail

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

// ErrPermanentRefusal reports that the SMTP server will never accept an email's recipient or content.
var ErrPermanentRefusal = errors.New("permanent refusal")

var (
	emailSpecificSteps = []gomail.SendErrReason{gomail.ErrSMTPRcptTo, gomail.ErrSMTPDataClose}
	// permanentReplyCodes omit the 5xx codes of RFC 5321 and RFC 4954 that concern the session, such as 530.
	permanentReplyCodes = []int{501, 550, 551, 552, 553, 554}
	// operatorFaultPattern matches a reply that blames the sender, its quota or its right to relay. Servers
	// give those at the recipient too, and they would discard every email. The numbers are the enhanced
	// codes of RFC 3463; the words serve for servers that send none.
	operatorFaultPattern = regexp.MustCompile(`(?i)\b5\.(1\.[78]|[347]\.\d+)\b|relay|authenticat|authori[sz]|sender|verified|sending (quota|limit)`)
)

// describeRefusal returns an error without the text of refusal, which quotes the recipient's address.
func describeRefusal(refusal *gomail.SendError) error {
	description := fmt.Errorf("%s failed with SMTP code %d", refusal.Reason, refusal.ErrorCode())
	reply, _, _ := strings.Cut(refusal.Error(), ", affected ")
	if slices.Contains(emailSpecificSteps, refusal.Reason) && slices.Contains(permanentReplyCodes, refusal.ErrorCode()) &&
		!operatorFaultPattern.MatchString(reply) {
		return fmt.Errorf("%w: %w", ErrPermanentRefusal, description)
	}
	return description
}
