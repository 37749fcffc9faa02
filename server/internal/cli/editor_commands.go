package cli

import "github.com/spf13/cobra"

// addEditorCommands registers the commands that import, export and deduplicate places.
func addEditorCommands(_ Environment, _, _ *cobra.Command) {}
