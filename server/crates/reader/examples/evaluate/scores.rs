use std::collections::BTreeMap;
use std::fmt;
use std::time::Duration;

use exergo_reader::Reading;

use crate::denomination::Denomination;
use crate::labels::Label;

/// The scores of one method, by object type.
#[derive(Default)]
pub struct Scores(BTreeMap<String, TypeScores>);

#[derive(Default)]
struct TypeScores {
    /// Correct over visible, for country, value and year together.
    accuracy: Ratio,
    /// Correct over visible, for country, value and year in turn.
    facts: [Ratio; 3],
    /// Number and unit both correct, over visible values.
    denomination: Ratio,
    /// Wrong over given, visible or not.
    errors: Ratio,
    /// Photos with any suggestion.
    suggested: Ratio,
    durations: Vec<Duration>,
}

#[derive(Default)]
struct Ratio {
    count: u32,
    total: u32,
}

impl Ratio {
    fn add_sample(&mut self, is_counted: bool) {
        self.count += u32::from(is_counted);
        self.total += 1;
    }
}

impl fmt::Display for Ratio {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        let Self { count, total } = *self;
        match total {
            0 => formatter.pad("-"),
            _ => formatter.pad(&format!(
                "{:.0}% {count}/{total}",
                100.0 * f64::from(count) / f64::from(total)
            )),
        }
    }
}

impl Scores {
    /// Returns a description of each fact that is wrong, or visible and missing.
    pub fn add_reading(
        &mut self,
        label: &Label,
        reading: Option<Reading>,
        duration: Duration,
    ) -> Vec<String> {
        let scores = self.0.entry(label.object_type.clone()).or_default();
        scores.durations.push(duration);
        scores.suggested.add_sample(reading.is_some());

        let reading = reading.unwrap_or_default();
        let denomination = reading
            .denomination
            .as_deref()
            .and_then(Denomination::from_text);
        let unit = label.unit.as_deref().unwrap_or_default();
        let is_value_correct = |value| {
            denomination
                .as_ref()
                .is_some_and(|actual| actual.matches_value(value, unit))
        };
        let facts = [
            label.country_code.as_ref().map(|code| Fact {
                expected: code.clone(),
                actual: reading.country_code.clone(),
                is_correct: reading.country_code == label.country_code,
                is_visible: label.country_visible == 1,
            }),
            label.face_value.map(|value| Fact {
                expected: format!("{value} {unit}"),
                actual: reading.denomination.clone(),
                is_correct: is_value_correct(value),
                is_visible: label.value_visible == 1,
            }),
            label.year.map(|year| Fact {
                expected: year.to_string(),
                actual: reading.year.map(|year| year.to_string()),
                is_correct: reading.year == label.year,
                is_visible: label.year_visible == 1,
            }),
        ];
        let mut failures: Vec<String> = facts
            .into_iter()
            .enumerate()
            .filter_map(|(index, fact)| scores.add_fact(index, fact?))
            .collect();

        if let Some(value) = label.face_value.filter(|_| label.value_visible == 1) {
            let is_correct = denomination
                .as_ref()
                .is_some_and(|actual| actual.matches_value_and_unit(value, unit));
            scores.denomination.add_sample(is_correct);
            if is_value_correct(value) && !is_correct {
                failures.push(format!(
                    "unit of {} is not {unit}",
                    reading.denomination.unwrap_or_default()
                ));
            }
        }
        failures
    }

    pub fn print_table(&self, title: &str) {
        println!("\n{title}");
        let headings = [
            "accuracy",
            "country",
            "value",
            "year",
            "denomination",
            "error rate",
            "suggested",
        ];
        println!(
            "{:<10}{}median time",
            "",
            headings.map(|heading| format!("{heading:<14}")).concat()
        );
        for (object_type, scores) in &self.0 {
            let [country, value, year] = &scores.facts;
            let ratios = [
                &scores.accuracy,
                country,
                value,
                year,
                &scores.denomination,
                &scores.errors,
                &scores.suggested,
            ];
            let mut durations = scores.durations.clone();
            durations.sort();
            let median = durations[durations.len() / 2];
            println!(
                "{object_type:<10}{}{median:.2?}",
                ratios.map(|ratio| format!("{ratio:<14}")).concat()
            );
        }
    }
}

struct Fact {
    expected: String,
    actual: Option<String>,
    is_correct: bool,
    is_visible: bool,
}

impl TypeScores {
    /// Returns a description of the failure, if `fact` is one.
    fn add_fact(&mut self, index: usize, fact: Fact) -> Option<String> {
        if fact.is_visible {
            self.accuracy.add_sample(fact.is_correct);
            self.facts[index].add_sample(fact.is_correct);
        }
        match fact.actual {
            Some(actual) => {
                self.errors.add_sample(!fact.is_correct);
                (!fact.is_correct).then(|| format!("WRONG {actual} for {}", fact.expected))
            }
            None => fact
                .is_visible
                .then(|| format!("missing {}", fact.expected)),
        }
    }
}
