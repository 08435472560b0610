package main

import (
	"bufio"
	"errors"
	"fmt"
	"strings"

	"github.com/samber/lo"
	"github.com/spf13/cobra"

	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/problem"
)

var curatorRequirementsByField = map[string]string{
	"email":    "--email must be an email address",
	"name":     "--name must be one line of text",
	"language": "--language must be en or fr",
	"password": fmt.Sprintf("the password on standard input must have %d to %d characters", account.MinPasswordLength, account.MaxPasswordLength),
}

func newCreateCuratorCommand() *cobra.Command {
	var email, name, language string
	command := &cobra.Command{
		Use:   "create-curator --email EMAIL --name NAME",
		Short: "Create a curator, whose password is the first line of standard input",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			lines := bufio.NewScanner(command.InOrStdin())
			if !lines.Scan() && lines.Err() != nil {
				return fmt.Errorf("read password from standard input: %w", lines.Err())
			}
			return runWithDatabase(command.Context(), func(db *database.DB) error {
				curator, err := account.NewService(db, clock.System{}).CreateCurator(command.Context(), email, name, lines.Text(), language)
				if err != nil {
					return describeCuratorError(err)
				}
				_, err = fmt.Fprintf(command.OutOrStdout(), "Created curator %s\n", curator.Email)
				return err
			})
		},
	}
	command.Flags().StringVar(&email, "email", "", "the address that the curator signs in with")
	command.Flags().StringVar(&name, "name", "", "the name shown beside the curator's decisions")
	command.Flags().StringVar(&language, "language", "fr", "the language of the curator's emails: en or fr")
	lo.Must0(errors.Join(command.MarkFlagRequired("email"), command.MarkFlagRequired("name")))
	return command
}

// describeCuratorError restates field errors in terms of the command's inputs.
func describeCuratorError(err error) error {
	failure, found := errors.AsType[*problem.Error](err)
	if !found || failure.Code != problem.ValidationFailed {
		return err
	}
	requirements := lo.Map(failure.Fields, func(field problem.FieldError, _ int) string { return curatorRequirementsByField[field.Field] })
	return errors.New(strings.Join(requirements, "; "))
}
