// Package faults_test runs the production binary in two processes on one database, and injects faults.
package faults_test

import (
	"flag"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

var binaryPath string

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		log.Fatal(err)
	}
}

func runTests(m *testing.M) error {
	// The tests mostly wait for the servers' timeouts, so all run at once on any number of cores.
	if err := flag.Set("test.parallel", "16"); err != nil {
		return err
	}
	directory, err := os.MkdirTemp("", "thirdrow-faults-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)

	binaryPath = filepath.Join(directory, "thirdrow")
	build := exec.Command("go", "build", "-o", binaryPath, "thirdrow/server/cmd/thirdrow")
	build.Stderr = os.Stderr
	if err := build.Run(); err != nil {
		return err
	}
	m.Run()
	return nil
}
