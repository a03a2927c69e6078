import { messageOf } from '@vario/utils/errors'
import { version } from '../../package.json'
import { Command, Option } from 'commander'
import { RULE_SET_IDS, XCONTEST } from '@vario/engine/scoring/rules'

// Each command is loaded only when it is called, which keeps start-up short.
const program = new Command('vario')
    .description('The flight computer of Vario Flight, at a desk')
    .version(version)
    .showSuggestionAfterError(false)

program
    .command('score')
    .description('print the distances of IGC files, a JSON line each')
    .argument('<files...>', 'IGC files')
    .option('--whole', 'score every valid fix, not only the airborne part')
    .addOption(
        new Option('--rules <name>', 'the rule set that gives "points"')
            .choices(RULE_SET_IDS)
            .default(XCONTEST.id),
    )
    .action(async (files, options) =>
        (await import('./commands/score')).score(files, options),
    )

program
    .command('filter')
    .description('run sensor samples through the vario, and print CSV')
    .argument('<file>', 'CSV: t_s,ax,ay,az,qx,qy,qz,qw,pressure_hpa')
    .action(async file => (await import('./commands/filter')).filter(file))

program
    .command('replay')
    .description('fly an IGC file through the flight computer and logger')
    .argument('<file>', 'IGC file')
    .requiredOption('--out <dir>', 'folder for the IGC and KML logs')
    .option('--airspace <file>', 'OpenAir file')
    .option('--obstacles <file>', 'obstacle file')
    .option('--terrain <dir>', 'folder of .hgt or GeoTIFF tiles')
    .action(async (file, options) =>
        (await import('./commands/replay')).replay(file, options),
    )

program
    .command('inspect')
    .description('print what importing a file would read, as JSON')
    .argument('<file>')
    .action(async file => (await import('./commands/inspect')).inspect(file))

program
    .command('glide')
    .description('check a glide against terrain, in still air with no margin')
    .requiredOption('--terrain <dir>', 'folder of .hgt or GeoTIFF tiles')
    .requiredOption(
        '--from <lat,lon,alt>',
        'start, with metres above sea level',
    )
    .requiredOption('--to <lat,lon>', 'target')
    .requiredOption('--ratio <n>', 'glide ratio')
    .action(async options => (await import('./commands/glide')).glide(options))

program
    .command('verify')
    .description("check an IGC file's signature with VARIO_SIGNING_KEY")
    .argument('<file>', 'IGC file')
    .action(async file => (await import('./commands/verify')).verify(file))

program
    .command('serve')
    .description('serve the browser app and the API on PORT')
    .action(async () =>
        (await import('./commands/serve')).serve({ withApp: true }),
    )

program
    .command('server')
    .description('serve the API alone on PORT')
    .action(async () =>
        (await import('./commands/serve')).serve({ withApp: false }),
    )

program
    .command('terrain-pack')
    .description(
        'bundle a folder of .hgt or GeoTIFF tiles into the app (in a checkout)',
    )
    .argument('<dir>')
    .action(async dir =>
        (await import('./commands/terrain-pack')).terrainPack(dir),
    )

// A reader such as `head` may close the pipe early; that is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error
    process.exit()
})

program.parseAsync().catch((error: unknown) => {
    console.error(`error: ${messageOf(error).replace(/\s*\n\s*/g, ' ')}`)
    process.exitCode = 1
})
