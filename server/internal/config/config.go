// Package config reads the settings from the environment. Each command loads the groups that it needs.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"
)

// Database locates PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Recognition locates the ONNX Runtime shared library.
type Recognition struct {
	ONNXRuntimeLibrary string `env:"ONNXRUNTIME_LIBRARY,notEmpty"`
}

// Storage locates the database and the photos.
type Storage struct {
	Database

	MediaDirectory string `env:"MEDIA_DIRECTORY,notEmpty"`
}

// Server holds the settings of the HTTP server.
type Server struct {
	Database

	HTTPAddress    string   `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress string   `env:"METRICS_ADDRESS"`
	MediaDirectory string   `env:"MEDIA_DIRECTORY,notEmpty"`
	SMTPURL        string   `env:"SMTP_URL,notEmpty"`
	MailFrom       string   `env:"MAIL_FROM,notEmpty"`
	TrustedProxies Networks `env:"TRUSTED_PROXIES"`
}

// LoadDatabase reads the Database settings.
func LoadDatabase() (Database, error) {
	return loadSettings[Database]("the address of a PostgreSQL database is required")
}

// LoadRecognition reads the Recognition settings.
func LoadRecognition() (Recognition, error) {
	return loadSettings[Recognition]("the path of the ONNX Runtime shared library is required")
}

// LoadStorage reads the Storage settings.
func LoadStorage() (Storage, error) {
	return loadSettings[Storage]("a PostgreSQL database and the directory of its photos are required")
}

// LoadServer reads the Server settings.
func LoadServer() (Server, error) {
	return loadSettings[Server]("a PostgreSQL database, a directory for photos and an SMTP server are required")
}

func loadSettings[Settings any](prerequisite string) (Settings, error) {
	settings, err := env.ParseAs[Settings]()
	if err != nil {
		return settings, fmt.Errorf("%s: %w", prerequisite, err)
	}
	return settings, nil
}
