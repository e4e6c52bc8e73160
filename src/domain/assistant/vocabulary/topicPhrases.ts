/** Phrases that say what a question asks for, in English, Filipino and their text abbreviations. */
export const TOPIC_PHRASES = {
  locale: `
    locale, locales, lokal, local, locals, chapel, chapels, kapilya, kapilia, capilla, church, churches,
    congregation, congregations, kongregasyon, simbahan, sambahan, bahay sambahan, gusaling sambahan,
    house of worship, houses of worship, place of worship, places of worship, inc, iglesia, iglesya,
    iglesia ni cristo, iglesia ni kristo, iglesya ni kristo, iglesya ni cristo, church of christ, dako,
    dako ng pagsamba, gws, bukas ba ang kapilya, bukas ba ang lokal`,
  worship: `
    worship, worships, worshipping, worship service, worship services, church service, church services, ws,
    pagsamba, samba, sasamba, sumamba, makasamba, makakasamba, simba, magsimba, pagtitipon, dumalo, dadalo,
    makadalo, makakadalo, madadaluhan, pagdalo, tupad, tutupad, tumupad, go to church, attend church`,
  /** Also used of other things: "bus service". */
  service: `service, services, svc, svcs, srvc, serbisyo, serbis, attend, gathering, slot, slots, doors close`,
  schedule: `
    schedule, schedules, sched, scheds, sked, skeds, skedyul, iskedyul, eskedyul, iskedul, skedule, timetable,
    times, timings, hours, oras, mga oras, what days, which days, what day, which day, anong araw, anong mga araw`,
  children: `
    pnk, cws, pagsamba ng kabataan, pagsamba ng mga kabataan, pagsamba ng bata, pagsamba ng mga bata, sunday school`,
  /** Requests a children's service only in a question that is about services. */
  child: `
    children, childrens, child, kid, kids, kiddie, kiddos, youth, bata, pambata, pang bata, kabataan, pangkabataan,
    for my son, for my daughter, para sa anak, para sa mga anak, para sa apo, year old, yr old, taong gulang`,
  adult: `adult, adults, regular, matanda, matatanda, pangmatanda, katandaan, grown ups`,
  nearest: `
    nearest, closest, nearby, near by, close by, closer, nearer, pinakamalapit, malapit, kalapit, lapit,
    walking distance, not far, not too far, hindi malayo, di malayo`,
  next: `
    next, nxt, upcoming, soonest, soon, coming up, asap, susunod, sunod, kasunod, catch, maaabutan, maabutan, aabot,
    abot, makakaabot, aabutan, mahahabol, makakahabol, hahabol, makahabol, habol, about to start, humahabol,
    humabol, maihahabol`,
  now: `now, right now, rn, at the moment, ngayon na, ngayon din, ngayon mismo, ngayong oras`,
  earliest: `earliest, first, 1st, pinakamaaga, pinakauna, unang, earlier, mas maaga`,
  latest: `
    latest, last, pinakahuli, huli, huling, pinakalate, pinakagabi, anything later, something later, a later,
    later one, mas late, mas gabi`,
  when: `
    when, whens, what time, wat time, wt time, time, kailan, kelan, klan, anong oras, ano oras, anung oras,
    anu oras, anong time, nong oras, start, starts, starting, begin, begins, simula, magsisimula, nagsisimula,
    umpisa, tym, wat tym`,
  where: `
    where, wheres, wer, saan, saang, nasaan, nasan, asan, san, address, directions, direction, direksyon, location,
    locations, lokasyon, located, how far, gaano kalayo, distance, how to get, how do i get, how can i get,
    paano pumunta, pano pumunta, paano makapunta, paano makarating, matatagpuan`,
  thanks: `thanks, thank you, thank u, thankyou, thx, tnx, ty, tysm, salamat, maraming salamat, slmt`,
};
