import { BackwaterScene } from './BackwaterScene';
import { ElephantScene } from './ElephantScene';
import { FishingNetScene } from './FishingNetScene';
import { HillTempleScene } from './HillTempleScene';
import { KonnaScene } from './KonnaScene';
import { LampScene } from './LampScene';
import { MonsoonScene } from './MonsoonScene';
import { PaddyScene } from './PaddyScene';
import { PongalaScene } from './PongalaScene';
import { PookkalamScene } from './PookkalamScene';
import { SnakeBoatScene } from './SnakeBoatScene';
import { WaterLilyScene } from './WaterLilyScene';

/** Every scene uses these coordinates. The hero draws the sky, and the ground from y = 140. */
export const SCENE_SIZE = { width: 150, height: 170, groundHeight: 30 };

/** The scene of each `meMonth`, from Medam. */
export const MONTH_SCENES = [
  <KonnaScene key="medam" />,
  <FishingNetScene key="edavam" />,
  <PaddyScene key="mithunam" />,
  <MonsoonScene key="karkidakam" />,
  <PookkalamScene key="chingam" />,
  <SnakeBoatScene key="kanni" />,
  <WaterLilyScene key="thulam" />,
  <LampScene key="vrischikam" />,
  <BackwaterScene key="dhanu" />,
  <HillTempleScene key="makaram" />,
  <PongalaScene key="kumbham" />,
  <ElephantScene key="meenam" />,
];
