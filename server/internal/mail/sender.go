package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 20 * time.Second

var defaultPortsByScheme = map[string]int{"smtp": gomail.DefaultPortTLS, "smtps": gomail.DefaultPortSSL}

// Sender delivers emails to one SMTP server, with a connection for each.
type Sender struct {
	host    string
	options []gomail.Option
	from    *netmail.Address
	dialer  dialer
}

// dialer is a *net.Dialer, or a *tls.Dialer for implicit TLS.
type dialer interface {
	DialContext(ctx context.Context, network, address string) (net.Conn, error)
}

// NewSender checks the settings SMTP_URL and MAIL_FROM. It does not connect.
func NewSender(smtpURL, from string) (*Sender, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	// The parser's error is withheld, since it quotes the password.
	address, err := url.Parse(smtpURL)
	if err != nil || defaultPortsByScheme[address.Scheme] == 0 || address.Hostname() == "" {
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	port := defaultPortsByScheme[address.Scheme]
	if explicitPort, err := strconv.Atoi(address.Port()); err == nil {
		port = explicitPort
	}
	options := []gomail.Option{gomail.WithPort(port), gomail.WithTimeout(smtpTimeout), selectEncryption(address)}
	if address.User != nil {
		password, _ := address.User.Password()
		options = append(options, selectAuthentication(address), gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	if _, err := gomail.NewClient(address.Hostname(), options...); err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	return &Sender{host: address.Hostname(), options: options, from: fromAddress, dialer: selectDialer(address)}, nil
}

// selectDialer provides implicit TLS, which go-mail leaves to a custom dial function.
func selectDialer(address *url.URL) dialer {
	if address.Scheme == "smtps" {
		return &tls.Dialer{}
	}
	return &net.Dialer{}
}

// selectEncryption never lets a password leave the host in clear text.
func selectEncryption(address *url.URL) gomail.Option {
	switch {
	case address.Scheme == "smtps":
		return gomail.WithSSL()
	case isLoopback(address.Hostname()):
		return gomail.WithTLSPolicy(gomail.NoTLS)
	case address.User != nil:
		return gomail.WithTLSPolicy(gomail.TLSMandatory)
	default:
		return gomail.WithTLSPolicy(gomail.TLSOpportunistic)
	}
}

// selectAuthentication names the mechanisms where discovery would refuse PLAIN and LOGIN: a local relay
// has no encryption, and go-mail does not see that of a custom dial function.
func selectAuthentication(address *url.URL) gomail.Option {
	if address.Scheme == "smtps" || isLoopback(address.Hostname()) {
		return gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin)
	}
	return gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover)
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || err == nil && address.IsLoopback()
}

// SendEmail renders and delivers email. id becomes its Message-ID, by which a mail client recognises
// a repeated delivery. The error holds no address, since it is logged and stored with the job. It
// wraps ErrPermanentRefusal when another attempt is pointless.
func (s *Sender) SendEmail(ctx context.Context, id uuid.UUID, email Email, now time.Time) error {
	message, err := s.buildMessage(id, email, now)
	if err != nil {
		return fmt.Errorf("build email %s: %w", id, err)
	}
	err = s.sendMessage(ctx, message)
	if err == nil || message.IsDelivered() {
		return nil
	}
	if refusal, found := errors.AsType[*gomail.SendError](err); found {
		err = describeRefusal(refusal)
	}
	return fmt.Errorf("send email %s: %w", id, err)
}

// sendMessage closes the connection itself, since go-mail leaves it open when STARTTLS, the login or QUIT fails.
func (s *Sender) sendMessage(ctx context.Context, message *gomail.Msg) error {
	ctx, closeConnection := context.WithCancel(ctx)
	defer closeConnection()
	dial := gomail.WithDialContextFunc(func(dialCtx context.Context, network, address string) (net.Conn, error) {
		connection, err := s.dialer.DialContext(dialCtx, network, address)
		if err == nil {
			context.AfterFunc(ctx, func() { _ = connection.Close() }) // A successful QUIT has already closed it.
		}
		return connection, err
	})
	client, err := gomail.NewClient(s.host, append([]gomail.Option{dial}, s.options...)...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	return client.DialAndSendWithContext(ctx, message)
}

func (s *Sender) buildMessage(id uuid.UUID, email Email, now time.Time) (*gomail.Msg, error) {
	content, err := RenderEmail(email)
	if err != nil {
		return nil, err
	}
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(s.from)
	message.ToMailAddress(&netmail.Address{Name: email.Recipient.Name, Address: email.Recipient.Address})
	message.Subject(content.Subject)
	message.SetMessageIDWithValue(id.String() + s.from.Address[strings.LastIndex(s.from.Address, "@"):])
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetGenHeader(gomail.HeaderContentLang, email.Recipient.Language)
	message.SetBodyString(gomail.TypeTextPlain, content.Text)
	message.AddAlternativeString(gomail.TypeTextHTML, content.HTML)

	if method := layoutsByKind[email.Kind].calendarMethod; method != "" {
		contentType := gomail.ContentType("text/calendar; charset=utf-8; method=" + string(method))
		calendar := strings.NewReader(renderCalendar(email, method, s.from.Address, now))
		err = message.AttachReader("galbe-"+email.Facts.Reference+".ics", calendar, gomail.WithFileContentType(contentType))
	}
	return message, err
}
