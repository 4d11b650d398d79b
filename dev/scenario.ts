import { z } from 'zod';
import { create } from 'zustand';

const scenarioSchema = z
  .strictObject({
    sample: z.enum(['projects', 'longNames', 'largeProject', 'manyProjects']),
    language: z.string(),
    network: z.enum(['offline']),
    map: z.enum(['neverReady', 'noTiles', 'renderError']),
    snapshot: z.enum(['failing', 'timeout']),
    location: z.enum(['denied', 'approximate', 'timeout', 'unavailable']),
    photos: z.enum(['denied']),
    memory: z.enum(['low']),
    backup: z.enum(['tooLarge']),
    review: z.enum(['unavailable']),
    storage: z.enum(['failingWrites', 'unreadable', 'slow', 'newerVersion', 'damaged']),
  })
  .partial();

/** The states that the stand-ins simulate. Each field is a URL parameter. */
export type Scenario = z.infer<typeof scenarioSchema>;

export const useScenario = create<Scenario>(() =>
  scenarioSchema.parse(Object.fromEntries(new URLSearchParams(location.search))),
);

export const getScenario = useScenario.getState;
