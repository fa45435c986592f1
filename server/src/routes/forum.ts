import * as api from "@yearbook/common/endpoints/forum";
import * as posts from "../controllers/forum/posts";
import * as threads from "../controllers/forum/threads";
import { route, type Feature } from "./route";

export const forumFeature: Feature = {
  routes: [
    route(api.listThreads, threads.listThreads),
    route(api.createThread, threads.createThread),
    route(api.getThread, threads.getThread, { record: "threads" }),
    route(api.deleteThread, threads.deleteThread, { record: "threads" }),
    route(api.listPosts, posts.listPosts, { record: "threads" }),
    route(api.createPost, posts.createPost, { record: "threads" }),
    route(api.getPost, posts.getPost, { record: "posts" }),
    route(api.updatePost, posts.updatePost, { record: "posts" }),
    route(api.deletePost, posts.deletePost, { record: "posts" }),
  ],
};
