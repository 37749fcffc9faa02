package cli

import (
	"os"
	"time"

	"github.com/schollz/progressbar/v3"
	"golang.org/x/term"
)

// unknownTotal makes startProgress show a spinner instead of a bar.
const unknownTotal = -1

// progress is a progress bar. It draws nothing unless its output is a terminal.
type progress struct {
	bar *progressbar.ProgressBar
}

func (output printer) startProgress(description string, total int) progress {
	file, isFile := output.writer.(*os.File)
	if !isFile || !term.IsTerminal(int(file.Fd())) || total == 0 {
		return progress{}
	}
	return progress{progressbar.NewOptions(total,
		progressbar.OptionSetWriter(file),
		progressbar.OptionSetDescription(description),
		progressbar.OptionThrottle(100*time.Millisecond),
		progressbar.OptionSetRenderBlankState(true),
		progressbar.OptionClearOnFinish(),
	)}
}

// advance adds count to the completed work. It is safe for concurrent use.
func (progress progress) advance(count int) {
	if progress.bar != nil {
		_ = progress.bar.Add(count)
	}
}

// finish erases the bar.
func (progress progress) finish() {
	if progress.bar != nil {
		_ = progress.bar.Finish()
	}
}
