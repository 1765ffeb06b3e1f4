package: api
output: api/api.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
output-options:
  nullable-type: true
  prefer-skip-optional-pointer-on-container-types: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs, IOS, TBD, UTC]
  exclude-tags: [pages]
compatibility:
  always-prefix-enum-values: true
