@import "../apps/mobile/global.css";
