// Words that a parse rule tests for by spelling, because their phrase type is too broad.

export const MERIDIEM_WORDS = ['am', 'pm'];

/** End the name of a place or a locale. */
export const NAME_SUFFIXES = ['city', 'gws'];

/** Name places, but usually keep their ordinary meaning after a preposition: "meron ba sa iba?" */
export const AMBIGUOUS_NAMES = ['bagay', 'iba', 'oras', 'tulong'];

/** Name places, but keep their ordinary meaning even beside a noun: "services in downtown", "walang schedule". */
export const GENERIC_NAMES = ['city', 'downtown', 'south', 'tabi', 'walang'];

/** Join an ordinary word to the noun that it qualifies: "sa iba pang lugar". */
export const MODIFIER_LINKERS = ['na', 'ng', 'pang'];

/** Introduce a kind of person as often as a locale: "service for beginners". */
export const BENEFICIARY_PREPOSITIONS = ['for', 'para sa'];

/** Start a fragment that narrows the previous answer: "yung English ws lang". */
export const SELECTING_ARTICLES = ['yung', 'ung', 'yong'];

/** Start a question for an explanation. */
export const GENERAL_QUESTION_WORDS = ['what', 'whats', 'how', 'tell', 'ano', 'paano'];

/** The church as a whole, not one of its locales. */
export const ORGANIZATION_PATTERN = /^(inc|church|igles.*)$/;

/** Articles and Filipino linkers, which mark the next word as an ordinary word. */
export const LINKER_PATTERN = /^(an?|na|mas|medyo|mag|(a?ko|kami|ba|po|pu?wede|sana|sobra)ng)$/;

/** Filipino pronouns, which mark the previous word as an ordinary word. */
export const PRONOUN_PATTERN = /^(a?ko|kami|tayo|mo|namin)(ng)?$/;

/** Affixes of English and Filipino verbs and adverbs. A capitalized word is not matched. */
export const INFLECTED_WORD_PATTERN = /^((n|m|p)(ag|aka|aki)[a-z]{4,}|[a-z]{3,}(ing|ed|ly))$/;
