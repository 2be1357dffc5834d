import type { MoodPreset } from "@softspoken/domain";

export const TONE_GUIDES: Record<MoodPreset, string> = {
  anxious:
    "Calm and steady. Use measured, literal words in place of alarming or dramatic ones, and even sentences without exclamations. Do not reassure.",
  low: "Gentle and humane. Use soft, respectful words in place of harsh, graphic or bleak ones. Do not console or cheer up.",
  tired:
    "Easy to take in. Use short sentences and everyday words, one idea to a sentence. Simplify the wording without summarising.",
  neutral:
    "Plain and even, like a wire report. Use neutral words in place of loaded or sensational ones.",
  curious:
    "Engaged and explanatory. Make clear how the stated details relate to each other. Add no background, cause or question.",
  upbeat:
    "Lively and warm, with active verbs. Never be cheerful about harm: where people are hurt, killed, accused or lose something, be plain and respectful instead.",
  focused: "Direct and compact. Lead with the main fact, use the active voice and remove filler.",
};

export const CUSTOM_TONE_GUIDE =
  'The "mood" field holds the reader\'s own description of how they feel. Infer a considerate tone from it, and use a calm, plain tone if it describes no feeling. Never repeat it or refer to it. Never be cheerful about harm.';
