@font-face {
  font-family: Lato-Regular;
  src: url('../../assets/fonts/Lato-Regular.ttf');
}

@font-face {
  font-family: Lato-Bold;
  src: url('../../assets/fonts/Lato-Bold.ttf');
}

@font-face {
  font-family: Lato-Black;
  src: url('../../assets/fonts/Lato-Black.ttf');
}

/* Lato has no ruble sign. A browser would draw its fallback at the regular weight. */
@font-face {
  font-family: Lato-Bold;
  src:
    local('Roboto Bold'), local('Arial Bold'),
    local('DejaVu Sans Condensed Bold');
  unicode-range: U+20BD;
}

@font-face {
  font-family: Lato-Black;
  src:
    local('Roboto Bold'), local('Arial Bold'),
    local('DejaVu Sans Condensed Bold');
  unicode-range: U+20BD;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has overlay scroll indicators, and no focus ring on text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.frame-layout {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100%;
  background: #e9e4de;
  font-family: Lato-Regular, sans-serif;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #2b2b2b;
  border-radius: 32px;
  background: #fff;
}

#panel:empty {
  display: none;
}

@media (width < 760px) {
  .phone-frame {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  #panel {
    display: none;
  }
}
