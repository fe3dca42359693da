const RaceWatch = (): null => null;

export default RaceWatch;
