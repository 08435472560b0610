package mail

import (
	"context"
	"errors"
	"fmt"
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
	return &Sender{host: address.Hostname(), options: options, from: fromAddress}, nil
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

func selectAuthentication(address *url.URL) gomail.Option {
	// Discovery refuses PLAIN on an unencrypted connection, which is all that a local relay may offer.
	if isLoopback(address.Hostname()) {
		return gomail.WithSMTPAuth(gomail.SMTPAuthPlain)
	}
	return gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover)
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || err == nil && address.IsLoopback()
}

// SendEmail renders and delivers email. id becomes its Message-ID, by which a mail client recognises
// a repeated delivery. The error holds no address, since it is logged and stored with the job.
func (s *Sender) SendEmail(ctx context.Context, id uuid.UUID, email Email, now time.Time) error {
	message, err := s.buildMessage(id, email, now)
	if err != nil {
		return fmt.Errorf("build email %s: %w", id, err)
	}
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, message)
	if err == nil || message.IsDelivered() {
		return nil
	}
	if refusal, found := errors.AsType[*gomail.SendError](err); found {
		return fmt.Errorf("send email %s: %s failed with SMTP code %d", id, refusal.Reason, refusal.ErrorCode())
	}
	return fmt.Errorf("send email %s: %w", id, err)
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
