import type { AreaContent } from "../content/areaContent";

export interface TypeChoices {
  alertTypeIds: string[];
  /** Tells a type that is new, and so takes its default, from one the resident turned off. */
  seenTypeIds: string[];
}

type Types = Pick<AreaContent, "wasteTypes">;

/** The package's types that alert, in their order. A new one starts on unless it needs booking. */
export function enabledTypeIds({ wasteTypes }: Types, choices: TypeChoices): string[] {
  return wasteTypes
    .filter(
      ({ id, pickup }) =>
        choices.alertTypeIds.includes(id) ||
        (!choices.seenTypeIds.includes(id) && pickup !== "onRequest"),
    )
    .map(({ id }) => id);
}

/**
 * Records the types that start on. One that starts off stays new, so that it alerts if it stops
 * needing a booking. A type that has left the package keeps its choice for its return.
 */
export function withTypesSeen(content: Types, choices: TypeChoices): TypeChoices {
  const enabled = enabledTypeIds(content, choices);
  return {
    alertTypeIds: union(choices.alertTypeIds, enabled),
    seenTypeIds: union(choices.seenTypeIds, enabled),
  };
}

export function withTypeAlert(choices: TypeChoices, typeId: string, on: boolean): TypeChoices {
  const others = choices.alertTypeIds.filter((id) => id !== typeId);
  return {
    alertTypeIds: on ? [...others, typeId] : others,
    seenTypeIds: union(choices.seenTypeIds, [typeId]),
  };
}

const union = (first: string[], second: string[]): string[] => [...new Set([...first, ...second])];
