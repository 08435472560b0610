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

// MailFrom is the sender of every email.
const MailFrom = "Galbe <no-reply@galbe.test>"

// Email is a message that the Inbox received.
type Email struct {
	*enmime.Envelope

	Recipients []string
}

// Inbox is an SMTP server on the loopback interface.
type Inbox struct {
	// IsRefusing makes the server refuse every recipient for now, with a reply that quotes its address.
	IsRefusing atomic.Bool
	// IsRefusingPermanently is IsRefusing with the reply for a mailbox that does not exist.
	IsRefusingPermanently atomic.Bool
	// IsDown makes the server close each connection before its greeting.
	IsDown atomic.Bool
	// WaitingDeliveryCount is the number of deliveries that BlockDeliveries holds.
	WaitingDeliveryCount atomic.Int64
	// URL is the value of SMTP_URL.
	URL string

	server *Server
	// deliveryLock is write-locked while deliveries are blocked.
	deliveryLock sync.RWMutex
	mutex        sync.Mutex
	emails       []Email
}

// StartInbox runs an SMTP server until the test ends.
func (s *Server) StartInbox() *Inbox {
	s.tb.Helper()
	inbox := &Inbox{server: s}
	listener, err := new(net.ListenConfig).Listen(s.tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.tb, err)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{inbox: inbox}, nil }))
	go func() { _ = smtpServer.Serve(inboxListener{listener, inbox}) }() // It returns when the cleanup closes it.
	s.tb.Cleanup(func() { _ = smtpServer.Close() })
	inbox.URL = "smtp://" + listener.Addr().String()
	return inbox
}

// BlockDeliveries leaves each delivery unanswered at its recipient until unblock is called.
func (i *Inbox) BlockDeliveries() (unblock func()) {
	i.deliveryLock.Lock()
	unblock = sync.OnceFunc(i.deliveryLock.Unlock)
	i.server.tb.Cleanup(unblock)
	return unblock
}

// StartWorkers runs the background jobs until the test ends, and returns the inbox of their emails.
func (s *Server) StartWorkers() *Inbox {
	s.tb.Helper()
	inbox := s.StartInbox()
	var err error
	s.dependencies.MailSender, err = mail.NewSender(inbox.URL, MailFrom)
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

type inboxListener struct {
	net.Listener

	inbox *Inbox
}

func (l inboxListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.Listener.Accept()
		if err != nil || !l.inbox.IsDown.Load() {
			return connection, err
		}
		_ = connection.Close()
	}
}

type smtpSession struct {
	inbox      *Inbox
	recipients []string
}

func (s *smtpSession) Reset()                               { s.recipients = nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	if !s.inbox.deliveryLock.TryRLock() {
		s.inbox.WaitingDeliveryCount.Add(1)
		s.inbox.deliveryLock.RLock()
		s.inbox.WaitingDeliveryCount.Add(-1)
	}
	defer s.inbox.deliveryLock.RUnlock()
	if s.inbox.IsRefusing.Load() {
		return &smtp.SMTPError{Code: 451, Message: address + " is unavailable"}
	}
	if s.inbox.IsRefusingPermanently.Load() {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: address + " is unknown"}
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
