/** Phrases that relate the parts of a question to each other or to the previous question. */
export const GRAMMAR_PHRASES = {
  in: `
    in, at, sa, s, nasa, nsa, inside, within, visiting, across, throughout, dito sa, dto sa, here in, here at,
    doon sa, dun sa, dyan sa, diyan sa, jan sa, sa loob ng, sa bayan ng, sa probinsya ng, sa lalawigan ng,
    sa lungsod ng, city of, province of, town of, state of, papuntang, pupuntang, pauwing, going to be in`,
  near: `
    near, nr, near to, around, close to, closest to, nearest to, next to, beside, outside, malapit sa, mlapit sa,
    pinakamalapit sa, sa may, sa bandang, banda sa, sa paligid ng, katabi ng, sa tabi ng`,
  of: `of, ng, nang, for, para sa, called, named`,
  to: `to, papunta, patungo`,
  from: `
    from, frm, galing, galing sa, galing ako sa, galing kami sa, galing akong, galing ako ng, taga, mula sa,
    buhat sa`,
  here: `
    near me, near us, nr me, around me, around us, close to me, close to us, nearest to me, closest to me,
    near here, around here, from here, from me, here, dito, dto, d2, rito, nandito, andito, sa akin, sakin, skn,
    sa amin, samin, sa atin, satin, my location, my area, my place, my house, my home, our area, our place,
    this area, the area, current location, where i am, where we are, lugar ko, lugar namin, kinaroroonan,
    kinalalagyan, location ko, lokasyon ko, sa bahay, in town, my city, malapit sa akin, malapit sa amin,
    malapit sa bahay, pinakamalapit sa akin, pinakamalapit sa amin, pinakamalapit sa bahay`,
  /** Refers to the location of the previous question. */
  there: `
    there, doon, dun, roon, diyan, dyan, jan, dian, their, they, nila, sila, silang, nito, niyan, nyan, nun,
    that one, that place, same place, does it, when is its, what is its, whats its, which one, which ones, of them,
    of those, of these`,
  followUp: `
    how about, what about, how bout, hw about, how abt, what abt, wat about, wat abt, wbu, hbu, what if, instead,
    naman, nmn, nman, paano kung, pano kung, paano sa, pano sa, paano pag, pano pag, kung sa, na lang, nalang, nlng,
    same, make it, i mean, i meant, ibig kong sabihin, only, too, also, works better, be better, is better, mas ok,
    mas okay, mas gusto, rather`,
  /** Marks a follow-up only at the start of a question. */
  conjunction: `and, or, o, but, e, eh, then, pero, tapos, saka, tsaka, at saka, kung, kapag, pag, if`,
  anyDay: `any day, another day, other days, kahit anong araw, kahit kailan, ibang araw`,
  anyTime: `any time, anytime, other times, kahit anong oras, ibang oras`,
  anyLanguage: `any language, kahit anong wika, kahit anong language`,
  negation: `
    not, dont, cant, cannot, wont, except, other than, besides, hindi, hnd, hndi, di, ayoko, ayaw, maliban, bukod,
    wag, huwag, missed, busy, instead of, imbes, doesnt, didnt, couldnt, wasnt, overslept, have work, have class,
    i work, im working, may pasok, may trabaho, may duty, cant make it, cannot make it`,
  possessive: `my, our, ko, kong, namin, naming, nmin, aking, aming, natin`,
  /** The next word is a person's name, not a place. */
  person: `
    si, ni, kay, sina, name is, im, i am, this is, ka, bro, brod, sis, brother, sister, ate, kuya, tita, tito, lola,
    lolo`,
  clockPrefix: `alas, ala, ika`,
  clockSuffix: `oclock, o clock, ish, h, hrs`,
  halfPast: `y medya, imedya, medya, y media, thirty, trenta, treinta, half past`,
  /** Follows a number that is not a time. */
  unit: `
    km, kms, kilometer, kilometers, kilometro, mi, mile, miles, min, mins, minute, minutes, minuto, hour, days,
    weeks, months, years, yrs, nights, people`,
};
