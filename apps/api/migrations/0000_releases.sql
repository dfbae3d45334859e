CREATE TABLE `media_files` (
	`path` text PRIMARY KEY NOT NULL,
	`content_type` text NOT NULL,
	`bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`first_version` integer NOT NULL,
	FOREIGN KEY (`first_version`) REFERENCES `releases`(`version`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `releases` (
	`version` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`catalog` text NOT NULL,
	`published_at` integer NOT NULL
);
