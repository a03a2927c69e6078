import { defineConfig } from '@playwright/test'
import { launchOptions } from './tools/browser'
import { tmpdir } from 'node:os'

const port = process.env.E2E_PORT ?? '4599'

export default defineConfig({
    testDir: 'e2e',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    workers: 2,
    reporter: 'list',
    use: {
        baseURL: `http://127.0.0.1:${port}`,
        viewport: { width: 390, height: 844 },
        actionTimeout: 20_000,
        launchOptions: launchOptions(),
    },
    webServer: {
        command: 'node bin/vario.js serve',
        url: `http://127.0.0.1:${port}`,
        timeout: 300_000,
        env: { PORT: port, DATA_DIR: `${tmpdir()}/vario-e2e-${process.pid}` },
    },
})
