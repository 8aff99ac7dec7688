// The least count that each picture stands for. scripts/draw-cluster-pins.mjs draws them.
const IMAGES = [
  [100, require('../../assets/pins/cluster-100.png')],
  [50, require('../../assets/pins/cluster-50.png')],
  [10, require('../../assets/pins/cluster-10.png')],
  [5, require('../../assets/pins/cluster-5.png')],
  [4, require('../../assets/pins/cluster-4.png')],
  [3, require('../../assets/pins/cluster-3.png')],
  [2, require('../../assets/pins/cluster-2.png')],
];

/** The picture for a cluster of two or more venues. */
export const clusterImage = (count) => IMAGES.find(([least]) => count >= least)[1];
