// Arrays are in index order: months from 1, weekdays from Sunday, Malayalam months from Medam.
// prettier-ignore
export const englishNames = {
  months: [
    'January', 'February', 'March', 'April', 'May', 'June',
    'July', 'August', 'September', 'October', 'November', 'December',
  ],
  shortMonths: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  shortWeekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  meMonths: [
    'Medam', 'Edavam', 'Mithunam', 'Karkidakam', 'Chingam', 'Kanni',
    'Thulam', 'Vrischikam', 'Dhanu', 'Makaram', 'Kumbham', 'Meenam',
  ],
  shortMeMonths: ['Med', 'Eda', 'Mit', 'Kar', 'Chi', 'Kan', 'Thu', 'Vri', 'Dha', 'Mak', 'Kum', 'Mee'],
  hijriMonths: [
    'Muharram', 'Safar', 'Rabi al-Awwal', 'Rabi al-Akhir', 'Jumada al-Ula', 'Jumada al-Akhira',
    'Rajab', 'Sha’ban', 'Ramadan', 'Shawwal', 'Dhul Qa’dah', 'Dhul Hijjah',
  ],
  sakaMonths: [
    'Chaitra', 'Vaishakha', 'Jyeshtha', 'Ashadha', 'Shravana', 'Bhadra',
    'Ashvina', 'Kartika', 'Agrahayana', 'Pausha', 'Magha', 'Phalguna',
  ],
  naals: [
    'Aswathi', 'Bharani', 'Karthika', 'Rohini', 'Makayiram', 'Thiruvathira', 'Punartham',
    'Pooyam', 'Ayilyam', 'Makam', 'Pooram', 'Uthram', 'Atham', 'Chithira', 'Chothi', 'Visakham',
    'Anizham', 'Thrikketta', 'Moolam', 'Pooradam', 'Uthradam', 'Thiruvonam', 'Avittam',
    'Chathayam', 'Pooruruttathi', 'Uthrattathi', 'Revathi',
  ],
  shortNaals: [
    'Aswathi', 'Bharani', 'Karthi', 'Rohini', 'Makayir', 'Athira', 'Punar',
    'Pooyam', 'Ayilyam', 'Makam', 'Pooram', 'Uthram', 'Atham', 'Chithira', 'Chothi', 'Visakh',
    'Anizh', 'Ketta', 'Moolam', 'Poorad', 'Uthrad', 'Thiruvo', 'Avittam',
    'Chathay', 'Pooruru', 'Uthratt', 'Revathi',
  ],
  /** The first 14 Thidhis of either Paksha, then Pournami and Amavasi. */
  thidhis: [
    'Prathama', 'Dwitheeya', 'Thritheeya', 'Chathurthi', 'Panchami', 'Shashti', 'Sapthami',
    'Ashtami', 'Navami', 'Dashami', 'Ekadashi', 'Dwadashi', 'Thrayodashi', 'Chathurdashi',
    'Pournami', 'Amavasi',
  ],
  /** The word said with a clock time, from each hour until the next entry. */
  dayPeriods: [
    { fromHour: 0, name: 'AM' },
    { fromHour: 12, name: 'PM' },
  ],
};

export type Names = typeof englishNames;
