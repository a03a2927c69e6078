/** Every threshold of take-off and landing. Each has a scenario on either side of it in the tests. */
export const LIMITS = {
    /** The first start rule: this ground speed for this long. */
    fastKmh: 15,
    fastS: 10,
    /** The second: this change of height within this time. */
    climbM: 30,
    climbS: 60,
    /** Slow soaring meets neither. Within `soaringS`, it has this many seconds of speed, or of brisk and steep flight. */
    soaringS: 120,
    soaringProofS: 16,

    /** Faster than this is more than a walk, and faster than that more than a walk and the noise of GNSS. */
    walkKmh: 6,
    briskKmh: 9,
    /** One step of a log's 2 m grid reads as 3.3 km/h. */
    standingKmh: 3.5,
    standingShare: 0.7,
    /** How far the height wanders on the ground. */
    baroNoiseM: 3,
    gnssNoiseM: 12,
    /** Neither a hiker nor the noise changes the height by this much within `steepS`, which is also the longest lull in a launch into wind. */
    baroSteepM: 4,
    gnssSteepM: 10,
    steepS: 10,
    /** A shorter burst of speed is noise. */
    burstS: 3,
    /** Running after touchdown, or handling the phone, which jolts its barometer, does not last this long. */
    sprintS: 6,

    /** A landing approach loses this much in its last seconds; a glider that parks in ridge lift does not. */
    approachM: 15,
    approachS: 40,
    /** On a dune it is enough to end at the lowest point of a flight that was this much higher. */
    duneM: 10,
    /** After an approach, a stop this long may be a change between glider and vehicle. */
    stopS: 40,
    /** In hindsight, a pause this flat was spent on the ground; without an approach or a barometer, only one that long. */
    downS: 60,
    surelyDownS: 180,

    /** How long to wait before calling it a landing. A false one splits a log, while a late one costs nothing. */
    waitS: { afterApproach: 90, without: 600 },
    /** This far above the take-off, a pilot who stands still is more likely soaring than top landed. */
    aboveLaunchM: 30,
    waitAboveS: { afterApproach: 900, without: 1800 },
    /** A flight that ends this far below its take-off has ended in the valley, from where nobody glides on. */
    valleyM: 100,
    /** Walking away, this far and for this long, is as good as standing. */
    walkedM: 150,
    walkedS: 240,
    /** An instrument that is silent for longer was switched off. A crashed app resumes within this time. */
    switchedOffS: 600,
} as const

/** Slow soaring may prove itself late, so its take-off is looked for this far back. */
export const LOOK_BACK_S = 600
