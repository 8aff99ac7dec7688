import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  appsFor,
  directionsUrls,
  installUrl,
  MAP_APPS,
  placeUrl,
  routeOrigin,
  TRAVEL_MODES,
} from '../src/directions/index.js';

const VENUE = { name: 'Park Golf', lat: 37.5, lng: 127.03 };
const HOME = { lat: 37.4, lng: 127.1 };

const urls = (request) =>
  directionsUrls({
    app: 'kakao',
    mode: 'car',
    platform: 'android',
    destination: VENUE,
    appId: 'kr.golf',
    ...request,
  });

const EVERY_REQUEST = ['ios', 'android', 'web'].flatMap((platform) =>
  TRAVEL_MODES.flatMap((mode) => Object.keys(MAP_APPS).map((app) => ({ app, mode, platform }))),
);

const BROWSER = {
  car: 'https://map.kakao.com/link/to/Park%20Golf,37.5,127.03',
  transit: 'https://m.map.kakao.com/scheme/route?ep=37.5,127.03&by=publictransit',
  walk: 'https://m.map.kakao.com/scheme/route?ep=37.5,127.03&by=foot',
  bike: 'https://m.map.kakao.com/scheme/route?ep=37.5,127.03&by=bicycle',
};

describe('the apps on offer', () => {
  it('lists all four map apps for an Android driver or transit rider', () => {
    const offered = (mode) => appsFor({ mode, platform: 'android' });
    assert.deepEqual(offered('car'), ['kakao', 'naver', 'tmap', 'other']);
    assert.deepEqual(offered('transit'), ['kakao', 'naver', 'google', 'other']);
  });

  it('offers Apple Maps on iOS alone', () => {
    assert.deepEqual(appsFor({ mode: 'walk', platform: 'ios' }), ['kakao', 'naver', 'apple']);
    assert.deepEqual(appsFor({ mode: 'walk', platform: 'web' }), ['kakao']);
  });

  it('knows the store page of each app that must be installed', () => {
    assert.equal(
      installUrl({ app: 'tmap', platform: 'android' }),
      'https://play.google.com/store/apps/details?id=com.skt.tmap.ku',
    );
    assert.equal(
      installUrl({ app: 'naver', platform: 'ios' }),
      'https://apps.apple.com/kr/app/id311867728',
    );
    assert.equal(installUrl({ app: 'other', platform: 'android' }), null);
    assert.equal(installUrl({ app: 'kakao', platform: 'web' }), null);
  });
});

describe('directionsUrls', () => {
  it('ends every list in a browser link that keeps the mode', () => {
    for (const request of EVERY_REQUEST) assert.equal(urls(request).at(-1), BROWSER[request.mode]);
  });

  it('gives a browser only https links', () => {
    for (const request of EVERY_REQUEST.filter(({ platform }) => platform === 'web')) {
      for (const url of urls(request)) assert.match(url, /^https:/);
    }
  });

  it('never sends a walker to an app that would drive', () => {
    assert.deepEqual(urls({ app: 'tmap', mode: 'walk' }), [BROWSER.walk]);
    assert.deepEqual(urls({ app: 'apple', mode: 'bike', platform: 'ios' }), [BROWSER.bike]);
  });

  it('starts the Kakao routes from a known origin', () => {
    assert.deepEqual(urls({ mode: 'transit', origin: HOME }).map(decodeURI), [
      'kakaomap://route?sp=37.4,127.1&ep=37.5,127.03&by=publictransit',
      'https://map.kakao.com/link/by/traffic/내 위치,37.4,127.1/Park Golf,37.5,127.03',
    ]);
  });

  it('leaves out an origin that is outside Korea or is not a point', () => {
    for (const origin of [{ lat: 35.68, lng: 139.69 }, { lat: NaN, lng: 127 }, null]) {
      assert.deepEqual(urls({ origin }), urls({}));
    }
  });

  it('names the field of a bad request', () => {
    assert.throws(() => urls({ app: 'waze' }), /app must be one of kakao/);
    assert.throws(() => urls({ mode: 'boat' }), /mode must be one of car/);
    assert.throws(() => urls({ platform: 'tv' }), /platform must be one of ios/);
    assert.throws(() => urls({ destination: { ...VENUE, lat: '37&x' } }), /destination/);
  });
});

describe('venue names', () => {
  const named = (name, request) => urls({ ...request, destination: { ...VENUE, name } });
  const naverName = (name) => new URL(named(name, { app: 'naver' })[0]).searchParams.get('dname');

  it('stay one value', () => {
    assert.equal(naverName('A&dlng=1 #2'), 'A&dlng=1 #2');
    assert.equal(naverName('강남점 (2층), A/B'), '강남점 (2층), A/B');
    assert.equal(naverName('100% + 1'), '100% + 1');
  });

  it('lose the separators of a Kakao path', () => {
    assert.equal(
      decodeURIComponent(placeUrl({ ...VENUE, name: '강남점 (2층), A/B' })),
      'https://map.kakao.com/link/map/강남점 (2층) A B,37.5,127.03',
    );
  });

  it('are composed, cut by code point and never empty', () => {
    assert.equal(naverName('강남'.normalize('NFD')), '강남');
    assert.equal(naverName('🏌'.repeat(99)), '🏌'.repeat(40));
    assert.equal(naverName('\ud83c\n'), '목적지');
  });

  /** Everything that a map app reads from a URL, with each name blanked. */
  function withoutNames(text) {
    const url = new URL(text);
    const query = [...url.searchParams].map(([key, value]) => [key, /name$/i.test(key) || value]);
    const path = decodeURIComponent(url.pathname)
      .split('/')
      .map((segment) => segment.split(','))
      .map((fields) => (fields.length === 3 ? fields.slice(1) : fields));
    return { protocol: url.protocol, host: url.host, path, query, hash: url.hash };
  }

  it('cannot alter the coordinates, the mode or anything else in a URL', () => {
    const piece = fc.oneof(
      fc.constantFrom(...'&=#?/\\,%+ .\n', '&dlng=1', ',1,2', '/../', '%2C', '\ud83c', '강남'),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    fc.assert(
      fc.property(
        fc.array(piece, { maxLength: 20 }).map((pieces) => pieces.join('')),
        fc.constantFrom(...EVERY_REQUEST),
        fc.constantFrom(undefined, HOME),
        (name, request, origin) => {
          const actual = named(name, { ...request, origin });
          const expected = urls({ ...request, origin });
          assert.deepEqual(actual.map(withoutNames), expected.map(withoutNames));
          for (const url of actual) assert.doesNotMatch(url, /[^!-~]|\+/);
        },
      ),
      { seed: 20270106, numRuns: 2000 },
    );
  });
});

describe('routeOrigin', () => {
  const position = { ...HOME, at: 0, approximate: false };

  it('takes a fresh, precise position', () => {
    assert.deepEqual(routeOrigin(position, 120_000), HOME);
  });

  it('drops one that is stale, approximate or missing', () => {
    assert.equal(routeOrigin(position, 120_001), undefined);
    assert.equal(routeOrigin({ ...position, approximate: true }, 0), undefined);
    assert.equal(routeOrigin(null, 0), undefined);
  });
});
