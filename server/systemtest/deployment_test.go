package systemtest

import (
	"os"
	"slices"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/testsupport"
)

// replicaApplicationName tells the connections of replicas from those of the test.
const replicaApplicationName = "galbe-replica"

// deployment is a database, a media directory and an SMTP server for replicas to share. Its Server runs
// in the test's process, without jobs, and only prepares and inspects data.
type deployment struct {
	*testsupport.Server

	t     *testing.T
	inbox *testsupport.Inbox
}

func newDeployment(t *testing.T) *deployment {
	t.Helper()
	server := testsupport.NewServer(t)
	server.Clock.Set(clock.System{}.Now())
	return &deployment{Server: server, t: t, inbox: server.StartInbox()}
}

// withSubtest returns a view of d that reports to t.
func (d *deployment) withSubtest(t *testing.T) *deployment {
	t.Helper()
	return &deployment{Server: d.WithTest(t), t: t, inbox: d.inbox}
}

func (d *deployment) listSettings() []string {
	return []string{
		"DATABASE_URL=" + d.DB.Pool.Config().ConnString(),
		"PGAPPNAME=" + replicaApplicationName,
		"MEDIA_DIRECTORY=" + d.MediaDirectory,
		"HTTP_ADDRESS=127.0.0.1:0",
		"SMTP_URL=" + d.inbox.URL,
		"MAIL_FROM=" + testsupport.MailFrom,
		"ONNXRUNTIME_LIBRARY=" + os.Getenv("ONNXRUNTIME_LIBRARY"),
		// The size of the pool and the admission of photos follow the processors otherwise.
		"GOMAXPROCS=2",
	}
}

// startReplica does not wait for the replica to listen. overrides have the form NAME=value.
func (d *deployment) startReplica(overrides ...string) *process {
	d.t.Helper()
	return startProcess(d.t, slices.Concat(d.listSettings(), overrides), getBinaryPath(d.t), "serve")
}

// discardEmails drops the emails that preparing the data has queued.
func (d *deployment) discardEmails() {
	d.t.Helper()
	d.ExecuteSQL("DELETE FROM pending_emails; DELETE FROM river_job")
}

// takeEmailsAfterBackoff is Inbox.TakeEmails that skips the delay between the attempts of a job.
func (d *deployment) takeEmailsAfterBackoff() []testsupport.Email {
	d.t.Helper()
	require.Eventually(d.t, func() bool {
		d.ExecuteSQL("UPDATE river_job SET state = 'available', scheduled_at = now() WHERE state = 'retryable'")
		return d.CountRows("pending_emails") == 0
	}, waitTimeout, 10*pollInterval, "pending_emails is not empty")
	return d.inbox.TakeEmails()
}

// ageJobs has the effect on the job queue of waiting for duration with no replica running.
func (d *deployment) ageJobs(duration time.Duration) {
	d.t.Helper()
	d.ExecuteSQL("UPDATE river_job SET attempted_at = attempted_at - $1::interval", duration)
	d.ExecuteSQL("UPDATE river_leader SET elected_at = elected_at - $1::interval, expires_at = expires_at - $1::interval", duration)
}

// blockTransitions stops every transition in mid-transaction, at its event, until unblock is called.
func (d *deployment) blockTransitions() (unblock func()) {
	d.t.Helper()
	return d.lockTable("case_events", "EXCLUSIVE")
}

func (d *deployment) lockTable(table, mode string) (unblock func()) {
	d.t.Helper()
	tx, err := d.DB.Pool.Begin(d.t.Context())
	require.NoError(d.t, err)
	unblock = func() { _ = tx.Rollback(d.t.Context()) } // A second call has nothing to roll back.
	d.t.Cleanup(unblock)
	_, err = tx.Exec(d.t.Context(), "LOCK TABLE "+table+" IN "+mode+" MODE")
	require.NoError(d.t, err)
	return unblock
}

func (d *deployment) dropReplicaConnections() {
	d.t.Helper()
	d.ExecuteSQL(`SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`, replicaApplicationName)
}

func (d *deployment) waitForBlockedTransition() {
	d.t.Helper()
	d.waitForBlockedQuery("case_events")
}

func (d *deployment) waitForBlockedQuery(table string) {
	d.t.Helper()
	d.WaitUntil(`EXISTS (SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
		WHERE datname = current_database() AND relation = '` + table + `'::regclass AND NOT granted)`)
}

// countRowsByTable leaves out the tables that change without a use case succeeding. It counts emails by
// their jobs, which outlive the delivery.
func (d *deployment) countRowsByTable() map[string]int {
	d.t.Helper()
	rows, err := d.DB.Pool.Query(d.t.Context(), `SELECT tablename FROM pg_tables
		WHERE schemaname = 'public' AND tablename !~ '^(river_|attempt_counters|pending_emails)'`)
	require.NoError(d.t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(d.t, err)
	rowCounts := lo.SliceToMap(tables, func(table string) (string, int) { return table, d.CountRows(table) })
	rowCounts["emails"] = d.CountRows("river_job WHERE kind = 'send_email'")
	return rowCounts
}
