import { parseCoordinates } from './parseCoordinates';

function expectPosition(text, lat, lng) {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(lat, 9),
    lng: expect.closeTo(lng, 9),
  });
}

test.each([
  '46.05, 14.51',
  '46.05,14.51',
  '46.05\t14.51\n',
  '(46.05, 14.51)',
  '+46.05 / +14.51',
  'Lat: 46.05, Lon: 14.51',
  '46,05 14,51',
  '46,05, 14,51',
  '46,05; 14,51',
  '46,05,14,51',
  '46.05° N, 14.51° E',
  'N46.05 E14.51',
  '46.05n14.51e',
  '14.51 E 46.05 N',
  '46°03\'00.0"N 14°30\'36.0"E',
  '46° 3′ 0″ N, 14° 30′ 36″ E',
  '46°3’0”N 14°30’36”E',
  'N 46° 03.000 E 014° 30.600',
  "46°3'N 14°30'36\"E",
  '46 3 0 14 30 36',
  '46°03′00″ с. ш. 14°30′36″ в. д.',
  '北緯46度3分0秒 東経14度30分36秒',
  '４６．０５，１４．５１',
])('reads typed %j', (text) => {
  expectPosition(text, 46.05, 14.51);
});

test.each(['-33.9, -70.6', '−33,9 −70,6', "33°54'S 70°36'W", 'south 33.9 west 70.6'])(
  'reads %j in the southern and western hemispheres',
  (text) => {
    expectPosition(text, -33.9, -70.6);
  },
);

test('reads whole degrees', () => {
  expectPosition('46, 14', 46, 14);
});

test.each([
  'https://www.google.com/maps/@46.05,-14.51,15z',
  'https://www.google.com/maps/place/Field/@46.1,-14.6,17z/data=!4m6!3m5!8m2!3d46.05!4d-14.51!16s',
  'https://www.google.com/maps/place/B/@1,2,9z/data=!3d45.1!4d13.2!3m5!3d46.05!4d-14.51',
  "https://www.google.com/maps/place/46%C2%B003'00.0%22N+14%C2%B030'36.0%22W/",
  'https://www.google.com/maps/search/46.05,+-14.51?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=46.05%2C-14.51',
  'https://www.google.com/maps/dir/?api=1&origin=1.5,2.5&destination=46.05,-14.51',
  'https://www.google.com/maps/place/Caf%E9+100%/@46.05,-14.51,17z',
  'maps.google.com/?q=loc:46.05,-14.51',
  'https://maps.apple.com/?q=Dropped%20Pin&ll=46.05,-14.51',
  'https://maps.apple.com/place?coordinate=46.05%2C-14.51&name=Field',
  'https://www.openstreetmap.org/#map=17/46.05/-14.51&layers=C',
  'https://www.openstreetmap.org/?mlat=46.05&mlon=-14.51#map=12/46.1/-14.6',
  'https://yandex.ru/maps/?ll=-14.51%2C46.05&z=16',
  'geo:46.05,-14.51',
  'geo:46.05,-14.51,300;u=10',
  'geo:46.05,-14.51?q=cafe',
  'geo:0,0?q=46.05,-14.51(Field)',
  'Meet here: https://maps.google.com/?q=46.05,-14.51 at noon',
])('reads the link %s', (text) => {
  expectPosition(text, 46.05, -14.51);
});

test.each([
  '',
  'Ljubljana',
  '46.05',
  '91, 14',
  '46, 181',
  '46,5,14',
  '46 14 5',
  '46.05 N, 14.51 N',
  '46.05 N, 14.51 O',
  'https://maps.app.goo.gl/Ab12Cd34',
  'https://www.google.com/maps/search/cafe',
  'geo:0,0?q=Main+Street+1',
])('rejects %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
