import { addDays, dayNumber, dayParts, monthOf, weekdayOf, type Day } from "@core/dates";

import { cached, unique } from "../collections";
import { LAST_WEEK, type Rule } from "../values/rules";

interface Facts {
  day: Day;
  number: number;
  weekday: number;
  date: number;
  inLastWeek: boolean;
}

/** Answers which of `days` some rules fall on. Each list of rules is worked out once. */
export function ruleExpander(days: Day[]): (rules: Rule[]) => Day[] {
  const known = new Set(days);
  const calendar = days.map((day): Facts => ({
    day,
    number: dayNumber(day),
    weekday: weekdayOf(day),
    date: dayParts(day).date,
    inLastWeek: monthOf(addDays(day, 7)) !== monthOf(day),
  }));
  const expand = (rule: Rule): Day[] =>
    rule.kind === "date"
      ? [rule.day].filter((day) => known.has(day))
      : calendar.filter((facts) => fallsOn(rule, facts)).map((facts) => facts.day);

  const expanded = new Map<Rule[], Day[]>();
  return (rules) => cached(expanded, rules, () => unique(rules.flatMap(expand)).sort());
}

function fallsOn(rule: Exclude<Rule, { kind: "date" }>, facts: Facts): boolean {
  switch (rule.kind) {
    case "weekly":
      return rule.weekdays.includes(facts.weekday);
    case "nth":
      return (
        rule.weekdays.includes(facts.weekday) &&
        (rule.weeks.includes(Math.ceil(facts.date / 7)) ||
          (facts.inLastWeek && rule.weeks.includes(LAST_WEEK)))
      );
    case "fortnightly":
      return facts.day >= rule.from && (facts.number - dayNumber(rule.from)) % 14 === 0;
    case "monthly":
      return rule.dates.includes(facts.date);
  }
}
