package faults_test

import (
	"os"
	"os/exec"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout is below the 75 s after which River rescues a killed server's job, so no test passes through that.
	waitTimeout  = 60 * time.Second
	waitInterval = 50 * time.Millisecond
)

var (
	listeningPattern = regexp.MustCompile(`"msg":"listening","address":"(.+?)"`)
	// defectPattern matches failures that no fault explains, and that a client's retry would hide.
	defectPattern = regexp.MustCompile(`.*(panic|deadlock|violates|without the scope lock).*`)
)

// process is one "thirdrow serve".
type process struct {
	command *exec.Cmd
	address string
}

func startProcess(t testing.TB, environment []string) *process {
	logFile, err := os.CreateTemp(t.TempDir(), "log")
	require.NoError(t, err)
	defer logFile.Close()
	readLog := func() string {
		log, err := os.ReadFile(logFile.Name())
		require.NoError(t, err)
		return string(log)
	}

	server := &process{command: exec.Command(binaryPath, "serve")}
	server.command.Env, server.command.Stderr = environment, logFile
	require.NoError(t, server.command.Start())
	t.Cleanup(func() {
		server.killProcess()
		assert.Empty(t, defectPattern.FindString(readLog()))
	})

	waitUntil(t, func() bool { return listeningPattern.MatchString(readLog()) })
	server.address = listeningPattern.FindStringSubmatch(readLog())[1]
	return server
}

// killProcess does nothing to a process that has exited.
func (p *process) killProcess() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

func waitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, waitInterval)
}
