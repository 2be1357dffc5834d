import type { IconName } from "../../components/ui/Icon";
import type { Accent } from "../../theme/colors";

export interface AboutTopic {
  icon: IconName;
  accent: Accent;
  title: string;
  text: string;
}

export const LIMITATIONS: AboutTopic[] = [
  {
    icon: "sparkles-outline",
    accent: "accentAmber",
    title: "AI can miss things",
    text: "Rewrites are written by AI. We compare names, numbers, dates and quotes with the original, but a shift in meaning can slip through. The original is always one tap away.",
  },
  {
    icon: "heart-outline",
    accent: "accentRed",
    title: "Not a health service",
    text: "Softspoken doesn’t diagnose or treat anything, and nobody reads your entries. Story labels are automatic estimates.",
  },
];

export const LOCAL_DATA: AboutTopic[] = [
  {
    icon: "lock-closed-outline",
    accent: "accentGreen",
    title: "Your history",
    text: "Your record of check-ins, reflections, notes and stories read stays here unless you export it. So do your muted words.",
  },
];

/** Must agree with docs/accounts.md, docs/rewriting.md, docs/quota.md and docs/narration.md. */
export const SENT_DATA: AboutTopic[] = [
  {
    icon: "mail-outline",
    accent: "accentBlue",
    title: "Your email address",
    text: "It goes through our mail provider to send your code. Our server keeps a scrambled form of it, to recognise you. For a short while it does the same with your network address, to limit sign-in attempts.",
  },
  {
    icon: "color-wand-outline",
    accent: "accentPurple",
    title: "A story and your mood, for a rewrite",
    text: "Both go to an AI service, without your account details. We keep no record of your moods. A rewrite for a mood in your own words is linked to your account for about a day, without those words. Other rewrites are kept for about a week, linked to nobody.",
  },
  {
    icon: "mic-outline",
    accent: "accentTeal",
    title: "A story’s text, for a narration",
    text: "It goes to a speech service with your choice of voice. Our server keeps no audio.",
  },
  {
    icon: "location-outline",
    accent: "accentGreen",
    title: "Your interests and region",
    text: "They fetch your news and weather, and aren’t saved with your account. We never ask where your phone is.",
  },
  {
    icon: "time-outline",
    accent: "accentAmber",
    title: "Your time zone and usage",
    text: "Our server keeps your plan and the day’s count of rewrites and narrations. Your time zone tells it when midnight is.",
  },
];

interface Attribution {
  name: string;
  credit: string;
  url: string;
}

export const ATTRIBUTIONS: Attribution[] = [
  { name: "Open-Meteo", credit: "Weather data. CC BY 4.0", url: "https://open-meteo.com/" },
  { name: "GeoNames", credit: "Place coordinates. CC BY 4.0", url: "https://www.geonames.org/" },
  {
    name: "Newsreader",
    credit: "Typeface © 2020 The Newsreader Project Authors. SIL Open Font License 1.1",
    url: "https://github.com/productiontype/Newsreader",
  },
  {
    name: "Figtree",
    credit: "Typeface © 2022 The Figtree Project Authors. SIL Open Font License 1.1",
    url: "https://github.com/erikdkennedy/figtree",
  },
  { name: "Ionicons", credit: "Icons by Ionic. MIT License", url: "https://ionic.io/ionicons" },
];

/** Must agree with functions/src/label/weights/NOTICE.md. */
export const LABEL_DATA_CREDIT =
  "Story labels are learned from VADER (Hutto and Gilbert, MIT), AFINN (Nielsen, Apache 2.0), the Glasgow Norms (Scott et al., CC BY 4.0), NEmo (Reardon et al., MIT) and GloVe (Stanford NLP Group, PDDL), with their ratings adapted. Stories belong to their publishers.";
