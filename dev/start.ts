import path from 'node:path';
import concurrently from 'concurrently';

const serverUrl = `http://localhost:${process.env.PORT ?? 3000}`;
const previewUrl = `http://localhost:${process.env.PREVIEW_PORT ?? 5173}`;
const metroPort = process.env.RCT_METRO_PORT ?? 8081;

console.log(`App preview: ${previewUrl}\nMetro, for a phone: http://localhost:${metroPort}\n`);

const {commands, result} = concurrently(
  [
    {name: 'server', command: 'npm run --silent dev --prefix server'},
    {name: 'preview', command: 'npm run --silent preview', env: {VITE_API_URL: serverUrl}},
    {name: 'metro', command: `react-native start --no-interactive --port ${metroPort}`},
  ],
  {cwd: path.resolve(__dirname, '..'), prefixColors: ['magenta', 'cyan', 'gray']},
);

// Only a phone needs Metro, so the server and the preview outlive its failure.
for (const essentialCommand of commands.filter(command => command.name !== 'metro')) {
  essentialCommand.close.subscribe(() => commands.forEach(command => command.kill()));
}

result.catch(() => {
  process.exitCode = 1;
});
