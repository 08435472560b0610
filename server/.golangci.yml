version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errname
    - errorlint
    - exhaustive
    - gocognit
    - gocritic
    - gosec
    - intrange
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        release:
          files: ['!$test', '!**/server/dev/**', '!**/internal/testsupport/**']
          deny:
            - { pkg: galbe.fr/server/dev, desc: the release builds without dev/ }
            - { pkg: galbe.fr/server/internal/testsupport, desc: for tests only }
    errcheck:
      exclude-functions: ['(*mime/multipart.Form).RemoveAll']
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 20
    gosec:
      # G115 reports every narrowing conversion, including those of bounded pixel values.
      excludes: [G115]
    nolintlint:
      require-explanation: true
      require-specific: true
    testifylint:
      disable: [float-compare, require-error]
    thelper:
      tb: { name: false }
  exclusions:
    presets: [common-false-positives, std-error-handling]
    rules:
      # The contract documents the operations.
      - path: internal/httpapi/
        linters: [revive]
        text: exported method Server\.
      - path: (_test\.go|internal/testsupport/)
        linters: [gosec]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [galbe.fr/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
