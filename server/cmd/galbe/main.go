// Command galbe is the Galbe server and its administration commands.
package main

import (
	"github.com/spf13/cobra"

	"galbe.fr/server/internal/app"
)

func main() {
	app.RunMain("galbe", newRootCommand().ExecuteContext)
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "galbe",
		Short:             "The Galbe server. Settings come from the environment.",
		SilenceErrors:     true,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newServeCommand(), newMigrateCommand(), newCreateCuratorCommand(), newImportForecastCommand(), newAnalyseCommand(),
		newExportTrainingDataCommand(),
	)
	return root
}
