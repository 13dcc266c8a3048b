import type { Day } from "@core/dates";

import { append, cached } from "../collections";
import type { Exception } from "../sheets/exceptions";

/** The type ids collected on each day. */
export type Calendar = Map<Day, Set<string>>;

export interface Outcome {
  /** For each exception that changed something, the days it changed. */
  changed: Map<Exception, Set<Day>>;
  /** The days on which each exception met a collection, even if a narrower one then decided. */
  matched: Map<Exception, Set<Day>>;
  /** Pairs that disagree about a collection, where neither clearly decides. */
  conflicts: Pair[];
  /** Collections that `first` puts on a day, and that stay although a later row clears that day. */
  survivors: Pair[];
}

export interface Pair {
  first: Exception;
  second: Exception;
  day: Day;
}

/** What one exception wants for one collection: the day it ends up on, or `null` for none. */
interface Claim {
  exception: Exception;
  to: Day | null;
}

/**
 * Changes one area's regular calendar in place. Cancels and moves first take collections off
 * their regular days, all at once, so a row that shifts Monday to Tuesday and one that shifts
 * Tuesday to Wednesday work in either order. Added and moved collections then join their days.
 */
export function applyExceptions(calendar: Calendar, exceptions: Exception[]): Outcome {
  const outcome: Outcome = { changed: new Map(), matched: new Map(), conflicts: [], survivors: [] };
  const leaving = new Map<Day, Claim[]>();
  const arriving = new Map<Day, Map<string, Claim[]>>();
  const arrive = (exception: Exception, to: Day, typeId: string): void => {
    const byType = cached(arriving, to, () => new Map<string, Claim[]>());
    append(byType, typeId, { exception, to });
  };

  function decide(claims: Claim[], day: Day, overrides: Overrides): Claim[] {
    for (const { exception } of claims)
      cached(outcome.matched, exception, () => new Set()).add(day);
    const rivalOf = (claim: Claim): Claim | undefined =>
      claims.find((other) => other.to !== claim.to && !overrides(claim.exception, other.exception));
    const winner = claims.find((claim) => !rivalOf(claim));
    if (!winner) {
      const [first, second] = [claims[0]!.exception, rivalOf(claims[0]!)!.exception];
      outcome.conflicts.push({ first, second, day });
    }
    const agreeing = claims.filter((claim) => claim.to === winner?.to);
    for (const { exception } of agreeing)
      cached(outcome.changed, exception, () => new Set()).add(day);
    return agreeing;
  }

  for (const exception of exceptions) {
    exception.days.forEach((day, index) => {
      if (exception.action === "add")
        exception.typeIds!.forEach((id) => arrive(exception, day, id));
      else append(leaving, day, { exception, to: exception.newDays[index] ?? null });
    });
  }
  const leavingFrom = (day: Day, typeId: string): Claim[] =>
    (leaving.get(day) ?? []).filter(({ exception }) => exception.typeIds?.has(typeId) ?? true);

  for (const day of leaving.keys()) {
    const typeIds = calendar.get(day);
    for (const typeId of typeIds ?? []) {
      const claims = leavingFrom(day, typeId);
      if (claims.length === 0) continue;
      typeIds!.delete(typeId);
      for (const { exception, to } of decide(claims, day, overridesOnLeaving)) {
        if (to) arrive(exception, to, typeId);
      }
    }
  }

  for (const [day, byType] of arriving) {
    for (const [typeId, claims] of byType) {
      const clearing = leavingFrom(day, typeId);
      const cancels = clearing.filter((claim) => claim.to === null);
      const [winner] = decide([...claims, ...cancels], day, overridesOnArriving);
      if (!winner?.to) continue;
      cached(calendar, day, () => new Set()).add(typeId);
      const first = winner.exception;
      // A move onto a day that is itself moved is how a week shifts.
      const later = (first.action === "add" ? clearing : cancels).find(
        ({ exception }) => exception.row.number > first.row.number,
      );
      if (later) outcome.survivors.push({ first, second: later.exception, day });
    }
  }
  return outcome;
}

type Overrides = (one: Exception, other: Exception) => boolean;

const breadth = (ids?: Set<string>): number => ids?.size ?? Infinity;

const isNoWider: Overrides = (one, other) =>
  breadth(one.areaIds) <= breadth(other.areaIds) && breadth(one.typeIds) <= breadth(other.typeIds);

const isNarrower: Overrides = (one, other) => isNoWider(one, other) && !isNoWider(other, one);

/** A move out of a cancelled day still happens: it says more than the cancel does. */
const overridesOnLeaving: Overrides = (one, other) =>
  isNarrower(one, other) || (other.action === "cancel" && isNoWider(one, other));

/**
 * An extra collection stands inside a longer break, or on a day that a row above has cleared.
 * A one-day cancel below it may be a storm that calls it off, or may not, so neither decides.
 */
const overridesOnArriving: Overrides = (one, other) =>
  one.action === "cancel"
    ? isNarrower(one, other)
    : isNoWider(one, other) &&
      (other.days.length > one.days.length || other.row.number < one.row.number);
