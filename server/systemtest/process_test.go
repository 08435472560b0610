package systemtest

import (
	"bytes"
	"os"
	"os/exec"
	"regexp"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// process is a running `galbe serve`.
type process struct {
	t       *testing.T
	command *exec.Cmd
	exited  chan struct{}

	mutex sync.Mutex
	log   bytes.Buffer
}

// startProcess runs command in an empty directory with only settings, and kills it when the test ends.
func startProcess(t *testing.T, settings []string, command ...string) *process {
	t.Helper()
	p := &process{t: t, command: exec.CommandContext(t.Context(), command[0], command[1:]...), exited: make(chan struct{})}
	p.command.Dir, p.command.Env, p.command.Stdout, p.command.Stderr = t.TempDir(), settings, p, p
	require.NoError(t, p.command.Start())
	go func() {
		_ = p.command.Wait() // waitForExit reads the status.
		close(p.exited)
	}()
	t.Cleanup(func() {
		<-p.exited
		if t.Failed() {
			t.Logf("log of process %d:\n%s", p.command.Process.Pid, p.getLog())
		}
	})
	return p
}

func (p *process) Write(content []byte) (int, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.log.Write(content)
}

func (p *process) getLog() string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.log.String()
}

// waitForLog returns the groups of the first match of pattern.
func (p *process) waitForLog(pattern string) []string {
	p.t.Helper()
	expression := regexp.MustCompile(pattern)
	require.Eventually(p.t, func() bool { return expression.MatchString(p.getLog()) }, waitTimeout, pollInterval, "no log line matches %s", pattern)
	return expression.FindStringSubmatch(p.getLog())
}

// waitForListener returns the URL that the process has bound for setting.
func (p *process) waitForListener(setting string) string {
	p.t.Helper()
	return "http://" + p.waitForLog(`"msg":"listening","address":"([^"]+)","setting":"` + setting)[1]
}

func (p *process) waitForURL() string {
	p.t.Helper()
	return p.waitForListener("HTTP_ADDRESS")
}

func (p *process) waitForExit() *os.ProcessState {
	p.t.Helper()
	select {
	case <-p.exited:
	case <-time.After(waitTimeout):
		require.FailNow(p.t, "the process did not exit", "timeout: %s", waitTimeout)
	}
	return p.command.ProcessState
}

// startShutdown sends SIGTERM, and returns once the process has reacted.
func (p *process) startShutdown() {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(syscall.SIGTERM))
	p.waitForLog(`"msg":"shutting down"`)
}

func (p *process) kill() {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Kill())
	p.waitForExit()
}
