// In a browser NativeWind 4 throws at start-up with the default mode. No `dark:` class is in use,
// so the mode changes no style.
module.exports = { ...require('../tailwind.config'), darkMode: 'class' };
