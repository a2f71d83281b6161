pre-commit:
  piped: true
  jobs:
    - name: format
      run: npx prettier --write --ignore-unknown --log-level warn {staged_files}
      stage_fixed: true
    - name: lint
      glob: "*.{js,mjs,cjs,ts,mts,tsx}"
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}
