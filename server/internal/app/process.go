package app

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

// RunMain runs a program until it returns or receives SIGINT or SIGTERM, which cancel its context.
// On an error it prints one line and exits with status 1.
func RunMain(programName string, run func(context.Context) error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end the process at once.
	context.AfterFunc(ctx, stop)
	if err := run(ctx); err != nil {
		fmt.Fprintf(os.Stderr, "%s: %v\n", programName, err)
		os.Exit(1)
	}
}
