import { setTimeout } from 'node:timers/promises';

// Reanimated mocks animation frames with timers, and the last unmount schedules one. Jest warns
// when such a timer fires after the environment is torn down.
afterAll(() => setTimeout(20));
