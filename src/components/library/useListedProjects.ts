import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ProjectEntry } from '../../model/projectSummary';
import { useLibrary } from '../../stores/libraryStore';

/**
 * Returns the projects as they were when the screen was last focused. Each edit changes a project's
 * entry, and a list that is hidden behind the editor must not be sorted again for it.
 */
export function useListedProjects(): ReadonlyMap<string, ProjectEntry> {
  const isFocused = useIsFocused();
  const currentProjects = useLibrary((library) => (isFocused ? library.projects : null));
  const [listedProjects, setListedProjects] = useState(
    currentProjects ?? new Map<string, ProjectEntry>(),
  );
  if (currentProjects && currentProjects !== listedProjects) {
    setListedProjects(currentProjects);
  }
  return listedProjects;
}
