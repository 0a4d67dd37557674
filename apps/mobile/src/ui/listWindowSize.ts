/** How many viewport heights of rows a virtualized list mounts. The default of 21 is about 100 rows. */
export const LIST_WINDOW_SIZE = 5;
