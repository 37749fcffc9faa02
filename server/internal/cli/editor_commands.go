package cli

import "github.com/spf13/cobra"

// addEditorCommands registers the commands that import, export and deduplicate places.
func addEditorCommands(environment Environment, root, places *cobra.Command) {
	importGroup := newGroupCommand("import", "Read places or iqamah times from a file")
	importGroup.AddCommand(newImportOSMCommand(environment), newImportPlacesCommand(environment), newImportIqamahCommand(environment))
	exportGroup := newGroupCommand("export", "Write places or iqamah times to a spreadsheet")
	exportGroup.AddCommand(newExportPlacesCommand(environment), newExportIqamahCommand(environment))
	root.AddCommand(importGroup, exportGroup)
	places.AddCommand(newListDuplicatesCommand(environment), newMergePlacesCommand(environment))
}
