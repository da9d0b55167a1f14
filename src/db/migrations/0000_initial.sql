CREATE TABLE `artifacts` (
	`id` text PRIMARY KEY NOT NULL,
	`message_id` text NOT NULL,
	`kind` text NOT NULL,
	`file_name` text NOT NULL,
	`mime_type` text NOT NULL,
	`local_path` text NOT NULL,
	`bytes` integer NOT NULL,
	`version` integer NOT NULL,
	`created_at` integer NOT NULL,
	`preview` text,
	`content` text NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `artifacts_message` ON `artifacts` (`message_id`);--> statement-breakpoint
CREATE INDEX `artifacts_list_order` ON `artifacts` (`created_at`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` integer PRIMARY KEY NOT NULL,
	`message_id` text NOT NULL,
	`local_path` text,
	`attachment` text NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_message` ON `attachments` (`message_id`);--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`model_id` text,
	`model_name` text,
	`is_pinned` integer DEFAULT false NOT NULL,
	`preset_id` text,
	`temperature` real,
	`max_output_tokens` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `conversations_list_order` ON `conversations` (`is_pinned`,`updated_at`,`id`);--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`seq` integer NOT NULL,
	`parent_id` text,
	`is_active` integer DEFAULT true NOT NULL,
	`role` text NOT NULL,
	`status` text NOT NULL,
	`failure` text,
	`finish_reason` text,
	`model_id` text NOT NULL,
	`model_name` text NOT NULL,
	`output_tokens` integer DEFAULT 0 NOT NULL,
	`tokens_per_second` real,
	`omitted_message_count` integer DEFAULT 0 NOT NULL,
	`job_id` text,
	`reasoning_duration_ms` integer,
	`created_at` integer NOT NULL,
	`text` text DEFAULT '' NOT NULL,
	`reasoning` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_order` ON `messages` (`conversation_id`,`seq`);--> statement-breakpoint
CREATE INDEX `messages_versions` ON `messages` (`parent_id`,`conversation_id`);--> statement-breakpoint
CREATE INDEX `messages_unfinished` ON `messages` (`status`) WHERE status IN ('pending', 'streaming');--> statement-breakpoint
CREATE TABLE `open_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text,
	`model_id` text NOT NULL,
	`output_tokens` integer NOT NULL,
	`occurred_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `presets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`system_prompt` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `search_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`message_id` text,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `search_entries_source` ON `search_entries` (`conversation_id`,`message_id`);--> statement-breakpoint
CREATE TABLE `usage_events` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text,
	`model_id` text NOT NULL,
	`output_tokens` integer NOT NULL,
	`occurred_at` integer NOT NULL,
	`synced` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `usage_events_upload_order` ON `usage_events` (`synced`,`occurred_at`);--> statement-breakpoint
-- The app tokenises text itself and separates tokens with spaces, so all punctuation is a token character.
CREATE VIRTUAL TABLE `search_index` USING fts5(
	tokens,
	content = '',
	contentless_delete = 1,
	prefix = '1 2',
	tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\]^_`{|}~'"
);
--> statement-breakpoint
CREATE TRIGGER `search_entries_after_delete` AFTER DELETE ON `search_entries` BEGIN
	DELETE FROM `search_index` WHERE rowid = old.id;
END;
