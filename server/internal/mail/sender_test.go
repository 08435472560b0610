package mail

import (
	"cmp"
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"net/textproto"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const recipientAddress = "camille@example.test"

// repliesByCommand overrides the replies of an SMTP server that accepts everything. "." ends a message.
type repliesByCommand map[string]string

var acceptingReplies = repliesByCommand{
	"EHLO": "250-localhost\r\n250 AUTH PLAIN", "AUTH": "235 Accepted", "DATA": "354 Continue", "QUIT": "221 Bye",
}

// serveSession answers one connection, and closes the returned channel once the client has closed it.
func serveSession(listener net.Listener, replies repliesByCommand) <-chan struct{} {
	closed := make(chan struct{})
	go func() {
		defer close(closed)
		connection, err := listener.Accept()
		if err != nil {
			return
		}
		session := textproto.NewConn(connection)
		defer session.Close()
		for reply := "220 Ready"; session.PrintfLine("%s", reply) == nil; {
			command := "."
			if reply == acceptingReplies["DATA"] {
				_, err = io.Copy(io.Discard, session.DotReader())
			} else {
				command, err = session.ReadLine()
			}
			if err != nil {
				return
			}
			command, _, _ = strings.Cut(command, " ")
			reply = cmp.Or(replies[command], acceptingReplies[command], "250 OK")
		}
	}()
	return closed
}

// listenWithSender returns a loopback listener, and a sender whose SMTP_URL is urlPrefix and its address.
func listenWithSender(t *testing.T, urlPrefix string) (net.Listener, *Sender) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	sender, err := NewSender(urlPrefix+listener.Addr().String(), "no-reply@relay.test")
	require.NoError(t, err)
	return listener, sender
}

func sendEmail(t *testing.T, sender *Sender) error {
	t.Helper()
	return sender.SendEmail(t.Context(), uuid.New(), Email{Kind: KindShopApproved, Recipient: Recipient{Address: recipientAddress}}, time.Now())
}

func sendWithReplies(t *testing.T, replies repliesByCommand) error {
	t.Helper()
	listener, sender := listenWithSender(t, "smtp://user:password@")
	serveSession(listener, replies)
	return sendEmail(t, sender)
}

func TestRefusedRecipientOrContentIsPermanent(t *testing.T) {
	for _, replies := range []repliesByCommand{
		{"RCPT": "550 5.1.1 Recipient address rejected: User unknown"},
		{"RCPT": "550 No such user here"},
		{"RCPT": "501 5.1.3 Bad recipient address syntax"},
		{"RCPT": "552 5.2.2 Mailbox full"},
		{".": "554 5.6.0 Message content rejected"},
	} {
		assert.ErrorIs(t, sendWithReplies(t, replies), ErrPermanentRefusal, replies)
	}
}

func TestRefusalThatTimeOrAnOperatorResolvesIsNotPermanent(t *testing.T) {
	for _, replies := range []repliesByCommand{
		{"AUTH": "535 5.7.8 Bad credentials"},
		{"MAIL": "550 Address not allowed"},
		{"RCPT": "450 4.2.0 Greylisted"},
		{"RCPT": "530 Must issue STARTTLS first"},
		{"RCPT": "554 5.7.1 Client host rejected"},
		{"RCPT": "550 relay not permitted"},
		{"RCPT": "550 5.1.8 Domain not found"},
		{".": "550 5.4.5 Daily limit exceeded"},
		{".": "554 Message rejected: Email address is not verified"},
	} {
		err := sendWithReplies(t, replies)

		require.Error(t, err, replies)
		assert.NotErrorIs(t, err, ErrPermanentRefusal, replies)
	}
}

func TestRefusalHoldsItsCodeAndNoAddress(t *testing.T) {
	err := sendWithReplies(t, repliesByCommand{"RCPT": "550 <" + recipientAddress + "> is unknown"})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), recipientAddress)
}

func TestFailedSessionClosesItsConnection(t *testing.T) {
	for name, replies := range map[string]repliesByCommand{
		"no login offered": {"EHLO": "250 localhost"},
		"login refused":    {"AUTH": "535 Bad credentials", "QUIT": "502 Not implemented"},
		"greeting refused": {"EHLO": "550 Blocked", "HELO": "550 Blocked"},
	} {
		t.Run(name, func(t *testing.T) {
			listener, sender := listenWithSender(t, "smtp://user:password@")
			closed := serveSession(listener, replies)

			require.Error(t, sendEmail(t, sender))

			select {
			case <-closed:
			case <-time.After(5 * time.Second):
				assert.Fail(t, "the connection is still open")
			}
		})
	}
}

func TestImplicitTLSLogsInAndDelivers(t *testing.T) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	authorities := x509.NewCertPool()
	authorities.AddCert(certificateSource.Certificate())
	listener, sender := listenWithSender(t, "smtps://user:password@")
	sender.dialer.(*tls.Dialer).Config = &tls.Config{RootCAs: authorities}
	serveSession(tls.NewListener(listener, certificateSource.TLS), nil)

	assert.NoError(t, sendEmail(t, sender))
}
