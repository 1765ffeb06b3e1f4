package faults_test

import (
	"context"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testdb"
)

func TestServerRefusesToStartWithoutItsSecrets(t *testing.T) {
	t.Parallel()
	environment := buildEnvironment(testdb.CreateDatabase(t), startSMTPServer(t))

	for _, override := range []string{"DATABASE_URL=", "SMTP_URL=", "JWT_SECRET=", "JWT_SECRET=short"} {
		t.Run(override, func(t *testing.T) {
			ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
			defer cancel()
			command := exec.CommandContext(ctx, binaryPath, "serve")
			command.Env = environment
			command.Env = append(command.Env, override)

			output, err := command.CombinedOutput()

			variableName, _, _ := strings.Cut(override, "=")
			require.EqualError(t, err, "exit status 1")
			require.Contains(t, string(output), variableName)
		})
	}
}
