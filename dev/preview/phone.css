@import './fonts.css';

:root {
  --top-inset: 47px;
  --bottom-inset: 34px;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
}

/* A phone shows neither scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context measures this element's padding, which env() leaves at 0 on a desktop. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top-inset);
  padding: 0 22px 0 34px;
  font: 15px Poppins-SemiBold;
}
/* Generated content keeps the bar's text out of a test's queries. */
.status-bar span::before {
  content: attr(data-text);
}
.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}
.status-bar .icon {
  font: 17px MaterialIcons-Regular;
}
