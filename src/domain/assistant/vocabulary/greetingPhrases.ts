/** Fillers in a question. On their own, they get a greeting in reply. */
export const GREETING_PHRASES = `
  hi, hello, helo, hey, hiya, yo, hi there, hello there, hey there, greetings, how are you, good morning,
  good afternoon, good evening, good day, good am, good pm, good eve, gud am, gud pm, gud eve, gud morning, kumusta,
  kamusta, musta, kumusta ka, kamusta ka, magandang umaga, magandang tanghali, magandang hapon, magandang gabi,
  magandang araw, gandang umaga, gandang hapon, gandang gabi, merry christmas, happy new year, maligayang pasko,
  manigong bagong taon`;
