version: '2'

linters:
  default: standard
  enable: [bodyclose, errorlint, exhaustive, gocognit, gocritic, lll, misspell, modernize, nilerr, testifylint, unconvert, unparam, usestdlibvars]
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 20
    lll:
      line-length: 140
      tab-width: 4
    misspell:
      locale: US
      ignore-rules: [cancelled, cancelling, labelled]
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [thirdrow/server]
