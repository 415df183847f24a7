name: Build

on:
  push:
    branches: [main]
    tags: ['v*']
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  test:
    runs-on: ubuntu-24.04
    timeout-minutes: 45
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      # The runner has Maven and Chrome. With conda on PATH, `npm test` installs what else it needs.
      - run: echo "$CONDA/condabin" >> "$GITHUB_PATH"
      - run: npm test
      - uses: actions/upload-artifact@v4
        if: failure()
        with:
          name: test-results
          path: '**/test-results'

  apk:
    needs: test
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    env:
      # Only a version tag is signed with the release key.
      SIGN: ${{ github.ref_type == 'tag' }}
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      # Packages are installed before any secret is in the environment.
      - run: npm ci
      - name: Build with the debug key
        if: env.SIGN != 'true'
        run: npm run apk
      - name: Build with the release key
        if: env.SIGN == 'true'
        env:
          KEYSTORE_BASE64: ${{ secrets.ALARM_KEYSTORE_BASE64 }}
          ALARM_KEYSTORE: ${{ runner.temp }}/release.p12
          ALARM_KEYSTORE_PASSWORD: ${{ secrets.ALARM_KEYSTORE_PASSWORD }}
          ALARM_KEY_ALIAS: ${{ secrets.ALARM_KEY_ALIAS }}
        run: |
          base64 --decode <<< "${KEYSTORE_BASE64:?Set the secret ALARM_KEYSTORE_BASE64}" > "$ALARM_KEYSTORE"
          npm run apk
      # Libraries from Maven add to the manifest too, and only the APK shows their part.
      - name: Check that the APK holds no blocked permission
        run: |
          "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions build/*.apk > held.txt
          cat held.txt
          grep --quiet USE_EXACT_ALARM held.txt
          grep --only-matching 'android\.permission\.[A-Z_]*' modules/alarm-host/plugin/app/src/release/AndroidManifest.xml > blocked.txt
          if grep --fixed-strings --word-regexp --file blocked.txt held.txt; then exit 1; fi
      - uses: actions/upload-artifact@v4
        with:
          name: apk
          path: build/*.apk
          if-no-files-found: error
