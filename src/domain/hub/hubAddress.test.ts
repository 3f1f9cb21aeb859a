import { parseHubAddress } from './hubAddress';

// These addresses are only parsed. The numeric ones are reserved for documentation.
test.each([
  ['192.0.2.7', 'http://192.0.2.7'],
  [' 192.0.2.7:8080 ', 'http://192.0.2.7:8080'],
  ['192.000.002.010', 'http://192.0.2.10'],
  ['Hub.Example', 'http://hub.example'],
  ['hub.example.', 'http://hub.example'],
  ['hub', 'http://hub'],
  ['HTTP://hub.example:80/index.html?tab=1', 'http://hub.example'],
  ['https://hub.example', 'https://hub.example'],
  ['https://hub.example:8443/', 'https://hub.example:8443'],
  ['http://owner:secret@hub.example', 'http://hub.example'],
  ['2001:db8::7', 'http://[2001:db8::7]'],
  ['[2001:db8::7]:8080', 'http://[2001:db8::7]:8080'],
])('reads %j as %s', (text, url) => {
  expect(parseHubAddress(text)).toBe(url);
});

test.each([
  '',
  '192.0.2',
  '192.0.2.256',
  'my hub',
  'hub:0',
  'hub:65536',
  'ftp://hub.example',
  'http://',
  'hub.0x7f',
])('rejects %j', (text) => {
  expect(parseHubAddress(text)).toBeNull();
});
