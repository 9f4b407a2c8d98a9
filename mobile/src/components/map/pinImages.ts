import accommodation from '../../assets/pins/accommodation.png';
import audio from '../../assets/pins/audio.png';
import culture from '../../assets/pins/culture.png';
import finish from '../../assets/pins/finish.png';
import food from '../../assets/pins/food.png';
import monument from '../../assets/pins/monument.png';
import nature from '../../assets/pins/nature.png';
import other from '../../assets/pins/other.png';
import start from '../../assets/pins/start.png';

/** The `icon-image` names that every town map knows. */
export const PIN_IMAGES = {
  accommodation,
  audio,
  culture,
  finish,
  food,
  monument,
  nature,
  other,
  start,
};

/** The `icon-size` that draws a 96-pixel bitmap at 36 points. */
export const PIN_SCALE = 0.375;
