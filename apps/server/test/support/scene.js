import { beforeEach } from 'node:test';
import { kst, useServer } from './server.js';
import { addVenue } from './steps.js';

/** As `useServer`, with a new `venue`, `player` and `rival` for each test. */
export function useScene() {
  const scene = useServer();
  beforeEach(async () => {
    scene.venue = await addVenue(scene.admin);
    scene.player = await scene.newUser();
    scene.rival = await scene.newUser();
    /** Moves the clock to a Korean wall-clock time. */
    scene.at = (time) => scene.clock.freeze(kst(time));
  });
  return scene;
}
