// Replaces the font files and global.css, which only Metro can load.
module.exports = 1;
