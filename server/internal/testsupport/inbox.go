package testsupport

import (
	"io"
	"net"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/mail"
	"galbe.fr/server/internal/maintenance"
)

// Email is a message that the Inbox received.
type Email struct {
	*enmime.Envelope

	Recipients []string
}

// Inbox is an SMTP server on the loopback interface.
type Inbox struct {
	// IsRefusing makes the server refuse every recipient, with a reply that quotes its address.
	IsRefusing atomic.Bool

	server *Server
	mutex  sync.Mutex
	emails []Email
}

// StartWorkers runs the background jobs until the test ends, and returns the inbox of their emails.
func (s *Server) StartWorkers() *Inbox {
	s.tb.Helper()
	inbox := &Inbox{server: s}
	listener, err := new(net.ListenConfig).Listen(s.tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.tb, err)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{inbox: inbox}, nil }))
	go func() { _ = smtpServer.Serve(listener) }() // It returns when the cleanup closes it.
	s.tb.Cleanup(func() { _ = smtpServer.Close() })

	s.dependencies.MailSender, err = mail.NewSender("smtp://"+listener.Addr().String(), "Galbe <no-reply@galbe.test>")
	require.NoError(s.tb, err)
	stop, err := app.StartWorkers(s.tb.Context(), s.dependencies)
	require.NoError(s.tb, err)
	s.tb.Cleanup(func() { require.NoError(s.tb, stop()) })
	return inbox
}

// RunMaintenance does what the periodic job would do at the clock's time.
func (s *Server) RunMaintenance() {
	s.tb.Helper()
	require.NoError(s.tb, maintenance.RunTasks(s.tb.Context(), s.DB, s.Clock.Now()))
}

// WaitUntil waits for a SQL condition to hold.
func (s *Server) WaitUntil(condition string) {
	s.tb.Helper()
	require.Eventually(s.tb, func() bool { return s.CountRows("(SELECT WHERE "+condition+") AS result") == 1 },
		30*time.Second, 20*time.Millisecond, condition)
}

// TakeEmails waits until no email is pending, then empties the inbox and returns what it held.
func (i *Inbox) TakeEmails() []Email {
	i.server.tb.Helper()
	i.server.WaitUntil("NOT EXISTS (SELECT FROM pending_emails)")
	i.mutex.Lock()
	defer i.mutex.Unlock()
	emails := i.emails
	i.emails = nil
	return emails
}

// FilterEmails returns the emails to address.
func FilterEmails(emails []Email, address string) []Email {
	return lo.Filter(emails, func(email Email, _ int) bool { return slices.Contains(email.Recipients, address) })
}

type smtpSession struct {
	inbox      *Inbox
	recipients []string
}

func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	if s.inbox.IsRefusing.Load() {
		return &smtp.SMTPError{Code: 451, Message: address + " is unavailable"}
	}
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	envelope, err := enmime.ReadEnvelope(reader)
	if err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.emails = append(s.inbox.emails, Email{Envelope: envelope, Recipients: s.recipients})
	return nil
}
