// What the sources lack. These lists and their frequencies are model-labelled estimates.

export interface Contraction {
  text: string;
  /** The two words that it stands for, in lowercase. Their word pairs become the contraction's. */
  expansion: readonly string[];
  perMillion: number;
}

export const CONTRACTIONS: readonly Contraction[] = `
  I'm=i+am=3500 don't=do+not=3300 it's=it+is=3000 that's=that+is=2000 you're=you+are=1800
  I'll=i+will=1200 can't=can+not=1200 didn't=did+not=900 I've=i+have=800 he's=he+is=800
  what's=what+is=750 we're=we+are=700 let's=let+us=600 there's=there+is=600 she's=she+is=500
  won't=will+not=420 they're=they+are=420 I'd=i+would=400 doesn't=does+not=400 we'll=we+will=350
  isn't=is+not=350 you've=you+have=320 you'll=you+will=280 wouldn't=would+not=250 wasn't=was+not=240
  haven't=have+not=210 we've=we+have=200 couldn't=could+not=190 ain't=am+not=150 you'd=you+would=150
  aren't=are+not=140 where's=where+is=130 here's=here+is=130 who's=who+is=120 shouldn't=should+not=100
  he'll=he+will=90 they'll=they+will=80 how's=how+is=75 it'll=it+will=70 he'd=he+would=65
  they've=they+have=60 hasn't=has+not=55 weren't=were+not=55 we'd=we+would=50 she'll=she+will=45
  they'd=they+would=35 hadn't=had+not=30 she'd=she+would=30 that'll=that+will=25 would've=would+have=20
  should've=should+have=18 could've=could+have=16 must've=must+have=12 it'd=it+would=12
  when's=when+is=10 what're=what+are=8 mustn't=must+not=8 who'd=who+would=7 might've=might+have=5
  who'll=who+will=4 there'll=there+will=4 needn't=need+not=3 who've=who+have=2
`
  .trim()
  .split(/\s+/)
  .map(row => {
    const [text, expansion, perMillion] = row.split('=');
    return {
      text,
      expansion: expansion.split('+'),
      perMillion: Number(perMillion),
    };
  });

export const ADDED_WORD_PER_MILLION = 8;

/** Words of messaging, and names that typists of Chinese need. */
export const ADDED_WORDS = `
  o'clock ma'am y'all ok lol omg btw fyi idk imo tbh brb asap thx pls np haha hahaha hehe hmm yay yep nope
  gonna wanna gotta kinda sorta dunno lemme gimme app apps email emoji selfie online login username website
  vlog podcast wifi AI API PDF PPT URL USB VIP VPN CEO GPS QQ iOS iPhone iPad macOS MacBook AirPods Android
  Bluetooth ChatGPT GitHub Google Instagram Facebook YouTube TikTok WhatsApp Netflix Uber WeChat Weibo
  Alipay Taobao Huawei Xiaomi Pinyin Wubi China Japan Shenzhen Hangzhou Chengdu
`
  .trim()
  .split(/\s+/);

/** Low enough that an abbreviation is accepted as typed and is seldom the correction of another word. */
export const ABBREVIATION_PER_MILLION = 0.3;

/** Units and abbreviations, each one edit from a common word: without them `km` becomes "I'm". */
export const ABBREVIATIONS = `
  mm cm km ft yd mg kg lb lbs oz ml kb mb gb tb hr hrs min mins sec secs yr yrs mph kph kwh pcs qty avg
  vs eg ie ps plz msg msgs ppl rn ty jk gg ur bc dm dms pic pics tho thru nvm ikr smh lmk ttyl tbd
  tba eta ooo wfh appt apt rd ave blvd esp pg pp cc bcc fwd attn ext
  ui ux os db js ts css html xml json sql sdk ide cli dev devs env src lib img jpg png gif ssd hdd gpu qr
  ip dns ssh rmb cny usd eur hkd
`
  .trim()
  .split(/\s+/);

/** Valid spellings that are nearly always a contraction without its apostrophe, or a piece of one. */
export const REMOVED_WORDS = [
  'cant',
  'wont',
  'whats',
  'hes',
  'shes',
  'theres',
  'IM',
  'Ive',
  're',
  'Re',
  'Haven',
];

/** The subtitle counts include the pieces of contractions, such as the don of "don't". */
export const CONTRACTION_PIECES = ['don', 'won', 'haven', 'ain', 'ma'];

/** Listed as offensive by the source, and mostly harmless. */
export const INOFFENSIVE_WORDS = [
  'domination',
  'escort',
  'hardcore',
  'snatch',
  'suck',
  'sucks',
  'butt',
  'scat',
  'skeet',
  'spunk',
];

/** Every word with one of these is offensive. */
export const OFFENSIVE_ROOTS =
  /fuck|^(?:piss|wank|cunt|slut|whore|porn|bitch|shit[^a])|[^i]shits?$/;

/** Offensive, and missing from the source. */
export const OFFENSIVE_WORDS = `
  asses assholes bitchy chink cocksucker damn damned dammit dickhead douche douchebag dumbass dyke fucker
  goddamn goddamned goddammit gook jackass motherfucking negroes niggaz piss prick retard shithead shitting
  slutty wanker wop
`
  .trim()
  .split(/\s+/);
