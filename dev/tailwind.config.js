// NativeWind reads this file from the project root; without it the stylesheet is empty.
module.exports = require("../mobile/tailwind.config.js");
