// Command gabay is the Gabay Halal server and the editor's command line.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"gabayhalal/server/internal/cli"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one terminates the process immediately.
	context.AfterFunc(ctx, stop)
	os.Exit(cli.Run(ctx, os.Args[1:], cli.Environment{
		Variables: env.ToMap(os.Environ()),
		Stdout:    os.Stdout,
		Stderr:    os.Stderr,
		Now:       time.Now,
	}))
}
